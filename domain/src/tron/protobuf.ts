import { BinaryReader, BinaryWriter, WireType } from '@bufbuild/protobuf/wire';

type Value = bigint | Uint8Array;

/** Writes fields by number, leaving out zeros as proto3 does. */
export function writeMessage(fields: Record<number, Value>): Uint8Array {
  const writer = new BinaryWriter();
  for (const [number, value] of Object.entries(fields)) {
    if (typeof value !== 'bigint')
      writer.tag(Number(number), WireType.LengthDelimited).bytes(value);
    else if (value !== 0n) writer.tag(Number(number), WireType.Varint).int64(value);
  }
  return writer.finish();
}

export function readMessage(message: Uint8Array) {
  const numbers = new Map<number, bigint>();
  const chunks = new Map<number, Uint8Array>();
  const reader = new BinaryReader(message);
  while (reader.pos < reader.len) {
    const [field, type] = reader.tag();
    if (type === WireType.Varint) numbers.set(field, BigInt(reader.int64()));
    else chunks.set(field, reader.bytes());
  }
  return {
    number: (field: number) => numbers.get(field) ?? 0n,
    bytes: (field: number) => chunks.get(field) ?? new Uint8Array(),
  };
}
