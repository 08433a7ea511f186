import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import { recoverAddress } from 'ethers';
import { tronFromBytes, tronFromEvm, tronToBytes } from '../addresses/tron-address';
import { readMessage, writeMessage } from './protobuf';
import { tronError } from './tron-errors';

export type TronAction = { to: string; amount: bigint } | { contract: string; data: string };

/** `Transaction.raw` of Tron.proto, whose field numbers are used below. */
export interface TronTransaction {
  from: string;
  action: TronAction;
  /** Bytes 6 to 15 of a recent block's id, in hex. */
  reference: string;
  timestamp: number;
  expiration: number;
  feeLimit: bigint;
}

const TRANSFER = { type: 1n, name: 'TransferContract' };
const TRIGGER = { type: 31n, name: 'TriggerSmartContract' };
const SIGNATURE_BYTES = 65;
/** The node charges this much bandwidth for a transaction's result. */
const RESULT_BYTES = 64;

export const referenceTo = (blockId: string) => blockId.slice(12, 32);

function writeContract({ from, action }: TronTransaction): Uint8Array {
  const { type, name } = 'to' in action ? TRANSFER : TRIGGER;
  const owner = tronToBytes(from);
  const parameter =
    'to' in action
      ? writeMessage({ 1: owner, 2: tronToBytes(action.to), 3: action.amount })
      : writeMessage({ 1: owner, 2: tronToBytes(action.contract), 4: hex.decode(action.data) });
  const typeUrl = utf8ToBytes(`type.googleapis.com/protocol.${name}`);
  return writeMessage({ 1: type, 2: writeMessage({ 1: typeUrl, 2: parameter }) });
}

export const writeRawData = (transaction: TronTransaction): Uint8Array =>
  writeMessage({
    1: hex.decode(transaction.reference.slice(0, 4)),
    4: hex.decode(transaction.reference.slice(4)),
    8: BigInt(transaction.expiration),
    11: writeContract(transaction),
    14: BigInt(transaction.timestamp),
    18: transaction.feeLimit,
  });

export const tronHashOf = (transaction: TronTransaction) =>
  hex.encode(sha256(writeRawData(transaction)));

export const writeSigned = (transaction: TronTransaction, signature: Uint8Array) =>
  hex.encode(writeMessage({ 1: writeRawData(transaction), 2: signature }));

export const bandwidthOf = (transaction: TronTransaction) =>
  writeSigned(transaction, new Uint8Array(SIGNATURE_BYTES)).length / 2 + RESULT_BYTES;

function readRawData(bytes: Uint8Array): TronTransaction {
  const raw = readMessage(bytes);
  const contract = readMessage(raw.bytes(11));
  const parameter = readMessage(readMessage(contract.bytes(2)).bytes(2));
  const target = tronFromBytes(parameter.bytes(2));
  return {
    from: tronFromBytes(parameter.bytes(1)),
    action:
      contract.number(1) === TRANSFER.type
        ? { to: target, amount: parameter.number(3) }
        : { contract: target, data: hex.encode(parameter.bytes(4)) },
    reference: hex.encode(raw.bytes(1)) + hex.encode(raw.bytes(4)),
    timestamp: Number(raw.number(14)),
    expiration: Number(raw.number(8)),
    feeLimit: raw.number(18),
  };
}

/** Reads only what writes back to the same bytes, so that nothing in it goes unseen. */
export function readSigned(signed: string): TronTransaction & { hash: string; signer: string } {
  try {
    const envelope = readMessage(hex.decode(signed));
    const [transaction, signature] = [readRawData(envelope.bytes(1)), envelope.bytes(2)];
    if (writeSigned(transaction, signature) !== signed) throw tronError('tron_unreadable');
    const hash = tronHashOf(transaction);
    const signer = tronFromEvm(recoverAddress(`0x${hash}`, `0x${hex.encode(signature)}`));
    return { ...transaction, hash, signer };
  } catch {
    throw tronError('tron_unreadable');
  }
}
