export type EntryKind = 'name' | 'address';

export interface ListEntry {
  kind: EntryKind;
  value: string;
  note: string;
}

declare module '../db/tables' {
  interface Tables {
    screeningLists: {
      id: string;
      name: string;
      names: number;
      addresses: number;
      uploadedAt: Date;
    };
    /** One row for each key of an entry. It is compared only with what shares a key. */
    screeningEntries: ListEntry & { listId: string; key: string };
  }
}

export const amlMigrations = {
  '0500_aml': `
    create table screening_lists (
      id uuid primary key,
      name text not null,
      names integer not null,
      addresses integer not null,
      uploaded_at timestamptz not null
    );
    create unique index on screening_lists (lower(name));
    create table screening_entries (
      list_id uuid not null references screening_lists on delete cascade,
      kind text not null check (kind in ('name', 'address')),
      value text not null,
      note text not null,
      key text collate "C" not null
    );
    create index on screening_entries (list_id);
    create index on screening_entries (key)`,
};
