import { randomBytes } from 'node:crypto';
import { hex } from '@scure/base';
import { tronToBytes } from '@sycee/domain/addresses/tron-address';
import type { TronChain } from '@sycee/domain/chains/chain';
import { DAY } from '@sycee/domain/time';
import { readSigned, referenceTo, type TronTransaction } from '@sycee/domain/tron/transaction';
import type { StateFile } from '../stand-in';
import { execute, type Outcome, TronRefusal } from './execute';
import { type Accounts, type Draft, draftOf } from './tron-accounts';

interface Executed {
  hash: string;
  contract: ReturnType<typeof describeContract>;
  outcome: Outcome;
}

/** Transactions, and the accounts that they changed as they were afterwards. */
interface Changes {
  transactions: Executed[];
  accounts: Accounts;
}

export interface TronBlock extends Changes {
  id: string;
  height: number;
  time: number;
}

export interface SavedTron {
  blocks: TronBlock[];
  pending: Changes;
}

function describeContract({ from, action }: TronTransaction) {
  const inHex = (address: string) => hex.encode(tronToBytes(address));
  const fields =
    'to' in action
      ? { to_address: inHex(action.to), amount: Number(action.amount) }
      : { contract_address: inHex(action.contract), data: action.data };
  return {
    type: 'to' in action ? 'TransferContract' : 'TriggerSmartContract',
    parameter: { value: { owner_address: inHex(from), ...fields } },
  };
}

const noChanges = (): Changes => ({ transactions: [], accounts: {} });

export function tronLedger(chain: TronChain, file: StateFile<SavedTron>, premine: Accounts) {
  const first = { id: chain.genesisHash, height: 0, time: Date.now() };
  const genesis: TronBlock = { ...first, transactions: [], accounts: premine };
  const blocks = file.saved?.blocks ?? [genesis];
  let pending = file.saved?.pending ?? noChanges();
  let aheadMs = 0;

  const head = () => blocks.at(-1) ?? genesis;
  const save = () => file.save({ blocks, pending });
  const draftAfter = (changes: Changes[]) =>
    draftOf(Object.assign({}, ...changes.map(({ accounts }) => accounts)), head().time);

  function addBlock(changes: Changes) {
    const height = blocks.length;
    const id = height.toString(16).padStart(16, '0') + randomBytes(24).toString('hex');
    blocks.push({ id, height, time: Math.max(Date.now() + aheadMs, head().time + 1), ...changes });
  }

  /** Takes effect with the next block. */
  function change(apply: (draft: Draft) => void) {
    const draft = draftAfter([...blocks, pending]);
    apply(draft);
    Object.assign(pending.accounts, draft.changed);
    save();
  }

  function submit(signed: string): string {
    const transaction = readSigned(signed);
    const { hash, expiration, reference } = transaction;
    if (transaction.signer !== transaction.from) {
      throw new TronRefusal('SIGERROR', 'Validate signature error');
    }
    if (!blocks.some(({ id }) => referenceTo(id) === reference)) {
      throw new TronRefusal('TAPOS_ERROR', 'Tapos check error.');
    }
    if (expiration <= head().time || expiration > head().time + DAY) {
      throw new TronRefusal('TRANSACTION_EXPIRATION_ERROR', 'Transaction expired');
    }
    const known = [...blocks, pending].flatMap(({ transactions }) => transactions);
    if (known.some((other) => other.hash === hash)) {
      throw new TronRefusal('DUP_TRANSACTION_ERROR', 'Dup transaction.');
    }
    change((draft) => {
      const outcome = execute(draft, transaction, signed.length / 2);
      pending.transactions.push({ hash, outcome, contract: describeContract(transaction) });
    });
    return hash;
  }

  return {
    blocks,
    head,
    change,
    submit,
    final: () => blocks[blocks.length - chain.confirmations] ?? blocks[0] ?? genesis,
    /** The accounts as of the newest block, to read or to try a call on. */
    view: () => draftAfter(blocks),
    mine(count: number) {
      for (let mined = 0; mined < count; mined += 1) {
        addBlock(pending);
        pending = noChanges();
      }
      save();
    },
    reorganize(depth: number) {
      blocks.splice(Math.max(1, blocks.length - depth));
      pending = noChanges();
      for (let mined = 0; mined <= depth; mined += 1) addBlock(noChanges());
      save();
    },
    dropPending() {
      pending = noChanges();
      save();
    },
    skipTime(ms: number) {
      aheadMs += ms;
    },
  };
}
export type TronLedger = ReturnType<typeof tronLedger>;
