import { amlError, MAX_LIST_ROWS } from '@sycee/domain/api/aml';
import { fileError } from '@sycee/domain/api/files';
import { toHalfWidth } from '@sycee/domain/text';
import { readCell, readTable } from '../files/read-table';
import type { ListEntry } from './tables';

const MAX_NAME_LENGTH = 400;
const MAX_NOTE_LENGTH = 500;
const ADDRESS = /^(0x([0-9a-f]{40}|[0-9a-f]{64})|(?!0x)[\w-]{25,120})$/i;

const columns = {
  name: ['name', 'names', 'full name', 'legal name', 'whole name', 'entity name', '姓名', '名称'],
  givenName: ['first name', 'given name', 'given names', 'forename', '名'],
  middleName: ['middle name', 'middle names'],
  familyName: ['last name', 'family name', 'surname', '姓'],
  aliases: ['aliases', 'alias', 'aka', 'also known as', '别名'],
  address: [
    'address',
    'addresses',
    'wallet',
    'wallet address',
    'crypto address',
    'blockchain address',
    'digital currency address',
    '地址',
    '钱包地址',
  ],
  born: ['date of birth', 'birth date', 'dob', '出生日期'],
  reason: ['reason', 'program', 'programme', '原因'],
  note: ['note', 'notes', '备注'],
};

function splitNames(text: string): string[] {
  const names = text.split(/ ?[;；] ?/).filter((name) => !/^(-*|n\/a)$/i.test(name));
  // Question marks and U+FFFD are what is left of letters that an earlier save could not encode.
  const isName = (name: string) =>
    name.length <= MAX_NAME_LENGTH &&
    /\p{L}/u.test(name) &&
    !/^#|\?\p{L}|\ufffd/u.test(name) &&
    !(ADDRESS.test(name) && /\d/.test(name));
  if (!names.every(isName)) throw amlError('listed_name_invalid');
  return names;
}

function splitAddresses(text: string): string[] {
  const addresses = toHalfWidth(text)
    .split(/[ ,;]+/)
    .filter((address) => !/^(-*|n\/a)$/i.test(address))
    .map((address) => address.replace(/^'|^[a-z]+:/i, ''));
  if (!addresses.every((address) => ADDRESS.test(address)))
    throw amlError('listed_address_invalid');
  return addresses;
}

/** The names and addresses in an operator's CSV file, each once. */
export function readList(file: Uint8Array): ListEntry[] {
  const rows = readTable(file, {
    columns,
    required: [['name', 'familyName', 'address']],
    maxRows: MAX_LIST_ROWS,
  });
  const entries = new Map<string, ListEntry>();
  const add = (entry: ListEntry) => entries.set(`${entry.value}\n${entry.note}`, entry);
  for (const row of rows) {
    const { name, givenName, middleName, familyName, born, reason } = row.cells;
    const note = [born, reason, row.cells.note]
      .filter(Boolean)
      .join(' · ')
      .slice(0, MAX_NOTE_LENGTH);
    // Beside a surname, and with no column of given names, "name" is the given name.
    const isGiven = Boolean(familyName) && !givenName && !name.includes(familyName);
    const parts = [isGiven ? name : givenName, middleName, familyName].filter(Boolean).join(' ');
    const whole = { line: row.line, cells: { name: name && !isGiven ? name : parts } };
    for (const value of [
      ...readCell(whole, 'name', splitNames),
      ...readCell(row, 'aliases', splitNames),
    ]) {
      add({ kind: 'name', value, note });
    }
    for (const value of readCell(row, 'address', splitAddresses)) {
      add({ kind: 'address', value, note });
    }
  }
  if (entries.size === 0) throw fileError('table_empty');
  return [...entries.values()];
}
