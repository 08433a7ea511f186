import type { Conversation, KeyGrant } from '@sycee/domain/api/chat';
import type { Certification } from '@sycee/domain/api/chat-certification';
import type { Message, Split } from '@sycee/domain/api/chat-messages';
import type { Generated, Selectable } from 'kysely';
import { appendFunction } from './append-function';
import { appendFunction0610 } from './append-function-0610';

interface ConversationsTable {
  id: string;
  kind: Conversation['kind'];
  /** Makes a conversation the only one of its pair of users, or of its order. */
  reference: string | null;
  name: string | null;
  ownerId: string | null;
  certified: Generated<boolean>;
  epoch: Generated<number>;
  needsKey: Generated<boolean>;
  lastSeq: Generated<number>;
  updatedAt: Date;
}
export type ConversationRow = Selectable<ConversationsTable>;

interface PacketsTable {
  id: string;
  conversationId: string;
  seq: number;
  senderId: string;
  asset: string;
  total: bigint;
  count: number;
  split: Split;
  remaining: bigint;
  sharesLeft: number;
  returned: Generated<bigint>;
  expiresAt: Date;
}

declare module '../db/tables' {
  interface Tables {
    conversations: ConversationsTable;
    conversationMembers: {
      conversationId: string;
      userId: string;
      joinedSeq: number;
      deliveredSeq: number;
      readSeq: number;
      muted: Generated<boolean>;
      blocking: Generated<boolean>;
    };
    conversationEpochs: Omit<KeyGrant, 'exchangeKey' | 'wrapped'>;
    conversationKeys: Pick<KeyGrant, 'conversationId' | 'epoch' | 'exchangeKey' | 'wrapped'> & {
      userId: string;
    };
    messages: Pick<Message, 'id' | 'conversationId' | 'seq' | 'senderId' | 'type'> & {
      epoch: number | null;
    };
    attachments: {
      messageId: string;
      epoch: number;
      senderId: string;
      sealed: Uint8Array;
      /** Set once it is known that a message uses it. */
      kept: Generated<boolean>;
      createdAt: Date;
    };
    redPackets: PacketsTable;
    redPacketClaims: {
      packetId: string;
      userId: string;
      position: number;
      amount: bigint;
      claimedAt: Date;
    };
    certificationRequests: {
      id: string;
      conversationId: string;
      ownerId: string;
      name: string;
      statement: string;
      status: Certification['status'];
      note: string | null;
      createdAt: Date;
    };
  }
}

export const chatMigrations = {
  '0600_conversations': `
    create table conversations (
      id uuid primary key,
      kind text not null check (kind in ('direct', 'group', 'order')),
      reference text collate "C" unique,
      name text,
      owner_id uuid references users,
      certified boolean not null default false,
      epoch integer not null default 0,
      needs_key boolean not null default true,
      last_seq integer not null default 0,
      updated_at timestamptz not null
    ) with (fillfactor = 50);
    create table conversation_members (
      conversation_id uuid not null references conversations,
      user_id uuid not null references users,
      joined_seq integer not null,
      delivered_seq integer not null,
      read_seq integer not null,
      muted boolean not null default false,
      blocking boolean not null default false,
      primary key (conversation_id, user_id)
    ) with (fillfactor = 70);
    create index on conversation_members (user_id, conversation_id);

    create table conversation_epochs (
      conversation_id uuid not null references conversations,
      epoch integer not null,
      author_id uuid not null references users,
      author_key text not null,
      roster text not null,
      key_check text not null,
      signature text not null,
      primary key (conversation_id, epoch)
    );
    create table conversation_keys (
      conversation_id uuid not null,
      user_id uuid not null,
      epoch integer not null,
      exchange_key text not null,
      wrapped text,
      primary key (conversation_id, user_id, epoch),
      foreign key (conversation_id, user_id) references conversation_members on delete cascade
    )`,

  '0610_messages': `
    create table messages (
      id uuid primary key,
      conversation_id uuid not null,
      seq integer not null,
      sender_id uuid not null,
      type text not null,
      epoch integer,
      sender_key text,
      nonce text,
      ciphertext text,
      signature text,
      record json,
      created_at timestamptz not null,
      unique (conversation_id, seq)
    );
    create table attachments (
      message_id uuid not null,
      epoch integer not null,
      sender_id uuid not null references users,
      sealed bytea not null,
      kept boolean not null default false,
      created_at timestamptz not null,
      primary key (message_id, epoch, sender_id)
    );
    -- Ciphertext does not compress.
    alter table attachments alter sealed set storage external;
    create index on attachments (sender_id, created_at) where not kept;
    ${appendFunction0610}`,

  '0611_append_messages': appendFunction,

  '0620_red_packets': `
    create table red_packets (
      id uuid primary key references messages,
      conversation_id uuid not null,
      seq integer not null,
      sender_id uuid not null references users,
      asset text not null references assets,
      total numeric(78, 0) not null,
      count smallint not null,
      split text not null,
      remaining numeric(78, 0) not null check (remaining >= 0),
      shares_left smallint not null check (shares_left >= 0),
      returned numeric(78, 0) not null default 0,
      expires_at timestamptz not null
    );
    create index on red_packets (expires_at) where remaining > 0;
    create table red_packet_claims (
      packet_id uuid not null references red_packets,
      user_id uuid not null references users,
      position smallint not null,
      amount numeric(78, 0) not null check (amount > 0),
      claimed_at timestamptz not null,
      primary key (packet_id, user_id)
    )`,

  '0630_certification': `
    create table certification_requests (
      id uuid primary key,
      conversation_id uuid not null references conversations,
      owner_id uuid not null references users,
      name text not null,
      statement text not null,
      status text not null,
      note text,
      created_at timestamptz not null
    );
    create index on certification_requests (status, id);
    create index on certification_requests (conversation_id, id)`,
};
