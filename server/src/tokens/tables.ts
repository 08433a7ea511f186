export interface TokenRow {
  id: string;
  chain: string;
  contract: string | null;
  symbol: string;
  name: string;
  decimals: number;
  asset: string | null;
  /** Shipped with Sycee, imported by the operator, or only met on the chain. */
  standing: 'verified' | 'listed' | 'found';
  /** False while the decimals are only a list's word. */
  checked: boolean;
  spam: boolean;
}

declare module '../db/tables' {
  interface Tables {
    tokens: TokenRow;
  }
}

export const tokenMigrations = {
  '0110_tokens': `
    create extension if not exists pg_trgm;
    create table tokens (
      id text collate "C" primary key,
      chain text not null,
      contract text collate "C",
      symbol text not null,
      name text not null,
      decimals smallint not null,
      asset text,
      standing text not null,
      checked boolean not null,
      spam boolean not null,
      symbol_key text collate "C" generated always as (lower(symbol)) stored,
      words text generated always as (lower(symbol || ' ' || name)) stored
    );
    create index on tokens (lower(contract));
    create index on tokens (id) where standing = 'verified';
    create index on tokens (symbol_key) where standing = 'listed';
    create index on tokens using gin (words gin_trgm_ops) where standing = 'listed'`,
};
