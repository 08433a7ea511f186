import type { Generated, JSONColumnType } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    auditLog: {
      id: Generated<number>;
      operatorId: string | null;
      action: string;
      subject: string;
      note: string | null;
      details: JSONColumnType<Record<string, unknown>>;
      createdAt: Date;
    };
    policies: { name: string; value: JSONColumnType<Record<string, unknown>> };
  }
}

export const operatorMigrations = {
  '0020_operator': `
    create function refuse_change() returns trigger language plpgsql as $$
    begin
      raise exception '% is append-only', tg_table_name;
    end $$;
    create table audit_log (
      id bigint generated always as identity primary key,
      operator_id uuid references users,
      action text not null,
      subject text not null,
      note text,
      details jsonb not null,
      created_at timestamptz not null
    );
    create trigger append_only before update or delete or truncate on audit_log
      execute function refuse_change();
    create index on audit_log using hash (subject);
    create index on users (email collate "C");
    create index on users ((lower(display_name)) collate "C");
    create index on users (public_id) where frozen;
    create table policies (name text primary key, value jsonb not null)`,

  '0021_audit_search': `
    create extension if not exists pg_trgm;
    create index audit_log_text on audit_log
      using gin (lower(action || ' ' || subject || ' ' || coalesce(note, '')) gin_trgm_ops);
    create index on audit_log (operator_id, id)`,
};
