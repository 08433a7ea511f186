import { setTimeout as sleep } from 'node:timers/promises';
import { SyceeError } from '@sycee/domain/errors';
import { toDecimal } from '@sycee/domain/money/units';
import fc from 'fast-check';
import { faults } from './faults';

const CLIENT_COUNT = 32;
const BLOCK_INTERVAL_MS = 200;

const sampleIntegers = (seed, count) =>
  fc.sample(fc.noBias(fc.nat()), { seed, numRuns: count }).values();

function createOperations({ users }, workloads, { seed, operationCount }) {
  const weightedNames = Object.entries(workloads).flatMap(([name, { weight }]) =>
    Array(weight).fill(name),
  );
  const integers = sampleIntegers(seed, operationCount * 5);
  const getRandom = (limit) => integers.next().value % limit;
  return Array.from({ length: operationCount }, (_, index) => {
    const userIndex = getRandom(users.length);
    const counterpartyIndex = (userIndex + 1 + getRandom(users.length - 1)) % users.length;
    return {
      index,
      name: weightedNames[getRandom(weightedNames.length)],
      user: users[userIndex],
      counterparty: users[counterpartyIndex],
      amount: toDecimal(BigInt(200 + getRandom(4800)), 2),
      variant: getRandom(1000),
    };
  });
}

/** Runs the operations from concurrent clients while faults are injected and blocks are mined. */
export async function runSoak(context, workloads, options) {
  const { seed, operationCount, operationsPerFault } = options;
  const operations = createOperations(context, workloads, options);
  const outcomeCounts = {};
  const faultCounts = {};
  let nextIndex = 0;
  let nextFaultIndex = operationsPerFault;

  async function runOperation(operation) {
    try {
      await workloads[operation.name].runOperation(operation);
      return operation.name;
    } catch (error) {
      if (!(error instanceof SyceeError) || error.status >= 500) throw error;
      return `${operation.name} refused: ${error.code}`;
    }
  }

  async function runClient() {
    while (nextIndex < operationCount) {
      // Clients may not outrun the faults, so that a fast machine injects as many as a slow one.
      if (nextIndex > nextFaultIndex) {
        await sleep(10);
        continue;
      }
      const outcome = await runOperation(operations[nextIndex++]);
      outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
    }
  }

  async function injectFaults() {
    const names = Object.keys(faults);
    const faultCount = Math.ceil(operationCount / operationsPerFault) - 1;
    for (const [index, random] of [...sampleIntegers(seed + 1, faultCount)].entries()) {
      while (nextIndex < nextFaultIndex) await sleep(10);
      nextFaultIndex += operationsPerFault;
      // Lets the clients resume, so that the fault hits requests in flight.
      await sleep(50 + (random % 100));
      const name = names[index % names.length];
      await faults[name](context, random);
      faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    }
  }

  let isMining = true;
  async function mineBlocks() {
    while (isMining) {
      await context.chainLock(() => context.chain.mine(1));
      await sleep(BLOCK_INTERVAL_MS);
    }
  }

  const mining = mineBlocks();
  try {
    await Promise.all([injectFaults(), ...Array.from({ length: CLIENT_COUNT }, runClient)]);
    for (const workload of Object.values(workloads)) await workload.settleOperations?.();
  } finally {
    isMining = false;
    await mining;
  }
  return { outcomeCounts, faultCounts, ...context.cluster.statistics };
}
