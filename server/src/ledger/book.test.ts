import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testWorld } from '../../../dev/world/test-world';
import { newId } from '../db/ids';
import { commitStatements, transact } from '../db/transact';
import { outsideAccount, userAccount } from './accounts';
import { readBalances } from './balances';
import { buildPostingStatements, post } from './book';

const CHECK_VIOLATION = '23514';
const world = testWorld();

const createPosting = (from, to, amount) => ({
  kind: 'test.move',
  reference: newId(),
  moves: [{ from, to, amount: BigInt(amount) }],
});
const postWithLocks = (postings) => transact(world.ctx, (tx) => post(tx, ...postings));
const postOptimistically = (postings) =>
  commitStatements(world.ctx, (ctx) => ({ statements: buildPostingStatements(ctx, postings) }));

async function createAccounts(balances) {
  const accounts = balances.map(() => userAccount(newId(), 'usdt'));
  const source = outsideAccount('test', 'usdt');
  await postWithLocks(
    accounts.map((account, index) => createPosting(source, account, balances[index])),
  );
  return accounts;
}

test('two overdrafts that cancel out are refused', async () => {
  const [first, second] = await createAccounts([1, 1]);
  const postings = [createPosting(first, second, 5), createPosting(second, first, 5)];
  await expect(postOptimistically(postings)).rejects.toMatchObject({ code: CHECK_VIOLATION });
});

test('a new account can spend what it received earlier in the batch', async () => {
  const accounts = await createAccounts([5, 0, 0]);
  const [first, second, third] = accounts;
  await postOptimistically([createPosting(first, second, 5), createPosting(second, third, 3)]);
  expect(await readBalances(world.ctx, accounts)).toEqual([0n, 2n, 3n]);
});

test.each([
  ['with locks', postWithLocks, 'insufficient_funds'],
  ['optimistically', postOptimistically, CHECK_VIOLATION],
])(
  'a batch posted %s commits only if no posting overdraws in turn',
  async (_, postAll, refusalCode) => {
    const openingBalances = fc.array(fc.nat(8), { minLength: 3, maxLength: 3 });
    const moveLists = fc.array(fc.tuple(fc.nat(2), fc.nat(2), fc.nat(5)), {
      minLength: 1,
      maxLength: 6,
    });
    const property = fc.asyncProperty(openingBalances, moveLists, async (opening, moves) => {
      const closing = [...opening];
      const overdraws = moves.some(([from, to, amount]) => {
        closing[from] -= amount;
        closing[to] += amount;
        return closing[from] < 0;
      });

      const accounts = await createAccounts(opening);
      const postings = moves.map(([from, to, amount]) =>
        createPosting(accounts[from], accounts[to], amount),
      );
      const errorCode = await postAll(postings).then(
        () => undefined,
        (error) => error.code,
      );

      expect(errorCode).toBe(overdraws ? refusalCode : undefined);
      expect(await readBalances(world.ctx, accounts)).toEqual(
        (overdraws ? opening : closing).map(BigInt),
      );
    });
    await fc.assert(property, { seed: 11, numRuns: 60 });
  },
);
