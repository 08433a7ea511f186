import type { KycStatus, Me } from '@sycee/domain/api/auth';
import type { Language } from '@sycee/domain/errors';
import type { Generated, Selectable } from 'kysely';

interface UsersTable {
  id: Generated<string>;
  publicId: string;
  email: string;
  displayName: string;
  role: Generated<Me['role']>;
  kycStatus: Generated<KycStatus>;
  frozen: Generated<boolean>;
  /** Custody set `frozen`, and clears it when the account's incidents are resolved. */
  frozenByIncident: Generated<boolean>;
  fiatCurrency: Generated<string>;
  language: Language;
  signingPublicKey: string | null;
  chatPublicKey: string | null;
  createdAt: Date;
}
export type User = Selectable<UsersTable>;

declare module '../db/tables' {
  interface Tables {
    users: UsersTable;
    sessions: {
      id: Generated<string>;
      userId: string;
      tokenHash: string;
      deviceName: string;
      createdAt: Date;
      trustedFrom: Date;
      expiresAt: Date;
    };
    emailCodes: {
      email: string;
      purpose: string;
      codeHash: string;
      triesLeft: number;
      expiresAt: Date;
    };
  }
}

export const authMigrations = {
  '0010_auth': `
    create table users (
      id uuid primary key default gen_random_uuid(),
      public_id text collate "C" not null unique,
      email text not null unique,
      display_name text not null,
      role text not null default 'user' check (role in ('user', 'operator')),
      kyc_status text not null default 'none'
        check (kyc_status in ('none', 'pending', 'approved', 'rejected')),
      frozen boolean not null default false,
      fiat_currency text not null default 'USD',
      language text not null,
      signing_public_key text,
      chat_public_key text,
      created_at timestamptz not null
    );
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      token_hash text collate "C" not null unique,
      device_name text not null,
      created_at timestamptz not null,
      trusted_from timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create table email_codes (
      email text not null,
      purpose text not null,
      code_hash text not null,
      tries_left smallint not null,
      expires_at timestamptz not null,
      primary key (email, purpose)
    )`,
};
