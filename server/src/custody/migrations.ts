export const custodyMigrations = {
  '0300_custody_deposits': `
    create table custody_origin (
      only_row boolean primary key default true check (only_row),
      xpub text not null,
      chains text[] not null,
      database text not null
    );
    create table custody_addresses (
      address text collate "C" not null,
      space text not null,
      purpose text not null,
      owner_id text not null,
      primary key (address, space),
      unique (purpose, owner_id, space)
    );
    create trigger append_only before update or delete or truncate on custody_addresses
      execute function refuse_change();

    create table custody_deposits (
      id uuid primary key,
      seq bigint generated always as identity,
      chain text not null,
      tx_hash text not null,
      position text not null,
      address text not null,
      purpose text not null,
      owner_id text not null,
      asset text not null,
      logged numeric(78, 0) not null,
      amount numeric(78, 0) not null,
      sender text,
      beneficiary_id uuid,
      consumes text[] not null,
      height bigint,
      status text not null,
      shown integer,
      hits jsonb not null default '[]',
      seen_at timestamptz not null,
      constraint one_credit unique (tx_hash, position, chain, address, asset, logged)
    );
    create index on custody_deposits (chain, height);
    create index on custody_deposits (chain, height) where status = 'seen';
    create index on custody_deposits (owner_id) where status in ('seen', 'small', 'review');
    create index on custody_deposits (id) where status = 'review';

    create table custody_pockets (
      chain text not null,
      address text not null,
      asset text not null,
      amount numeric(78, 0) not null,
      sweep_at timestamptz,
      primary key (chain, address, asset)
    );
    create index on custody_pockets (chain, asset, amount) where amount > 0;
    create index on custody_pockets (chain, sweep_at) where amount > 0 and sweep_at is not null;

    create table custody_coins (
      chain text not null,
      outpoint text collate "C" not null,
      address text not null,
      value numeric(78, 0) not null,
      height bigint,
      maturity integer not null default 0,
      spent_height bigint,
      send_id uuid,
      primary key (outpoint, chain)
    );
    create index on custody_coins (chain, address) where spent_height is null;
    create index on custody_coins (chain, height);
    create index on custody_coins (chain, spent_height)`,

  '0301_custody_payouts': `
    create table custody_payouts (
      id uuid primary key,
      purpose text not null,
      reference text not null,
      user_id uuid not null references users,
      source jsonb not null,
      chain text not null,
      asset text not null,
      recipient text not null,
      amount numeric(78, 0) not null check (amount > 0),
      fee_asset text not null,
      fee numeric(78, 0) not null,
      usd_value numeric(78, 0),
      status text not null,
      review_reason text,
      hits jsonb not null default '[]',
      stall text,
      refund_reason text,
      note text,
      created_at timestamptz not null
    );
    create index on custody_payouts (user_id, created_at);
    create index on custody_payouts (created_at) where refund_reason = 'reverted';
    create index on custody_payouts (status, chain, id) where status in ('review', 'queued', 'sent');

    create table custody_sends (
      id uuid primary key,
      seq bigint generated always as identity unique,
      chain text not null,
      kind text not null,
      -- A payout gets one nonce or one set of coins, ever: this is what keeps it from being paid twice.
      payout_id uuid unique references custody_payouts,
      sender text,
      recipient text,
      asset text not null,
      amount numeric(78, 0) not null,
      nonce bigint,
      consumes text[] not null,
      expires_at timestamptz,
      gas_held numeric(78, 0) not null,
      height bigint,
      effect jsonb,
      settled boolean not null default false,
      resend_at timestamptz,
      unique (chain, sender, nonce)
    );
    create index on custody_sends (chain, height);
    create index on custody_sends (chain) where not settled;

    create table custody_attempts (
      seq bigint generated always as identity,
      chain text not null,
      hash text not null,
      send_id uuid not null references custody_sends on delete cascade,
      signed text,
      created_at timestamptz not null,
      primary key (hash, chain)
    );
    create index on custody_attempts (send_id);
    create index on custody_attempts (chain, seq);

    create table custody_incidents (
      id uuid primary key,
      key text not null,
      kind text not null,
      asset text,
      chain text,
      amount numeric(78, 0) not null,
      tx_hash text,
      address text,
      user_id uuid references users,
      created_at timestamptz not null,
      closed_at timestamptz
    );
    create unique index on custody_incidents (key) where closed_at is null`,

  '0302_custody_input_addresses': `
    alter table custody_deposits add input_addresses text[] not null default '{}'`,

  '0303_custody_restrictions': `
    alter table users add frozen_by_incident boolean not null default false;
    alter table assets add paused_by_incident boolean not null default false;
    create index on custody_incidents (created_at) where kind = 'unknown_spend'`,

  '0304_custody_quoted_gas': `
    alter table custody_payouts add quoted_gas bigint`,
};
