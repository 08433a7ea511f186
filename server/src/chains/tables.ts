import type { ScanPosition } from './watcher';

export interface ScanState extends ScanPosition {
  chain: string;
  hash: string;
  /** When the scanner last had every block that the node had. */
  caughtUpAt: Date;
  /** Its last turn ended in an error. */
  failing: boolean;
}

declare module '../db/tables' {
  interface Tables {
    chainScans: ScanState;
    chainBlocks: { chain: string; height: number; hash: string; time: Date };
  }
}

export const chainMigrations = {
  '0100_chains': `
    create table chain_scans (
      chain text primary key,
      height bigint not null,
      hash text not null,
      time timestamptz not null,
      final_height bigint not null,
      caught_up_at timestamptz not null,
      failing boolean not null
    );

    -- The recent hashes, by which the start of a reorganisation is found.
    create table chain_blocks (
      chain text not null,
      height bigint not null,
      hash text not null,
      time timestamptz not null,
      primary key (chain, height)
    )`,
};
