import type { Asset } from '@sycee/domain/money/asset';
import type { Generated } from 'kysely';

/** In the ledger's units. */
export interface AssetLimits {
  minDeposit: bigint;
  /** For each chain's hot wallet. Null is no cap. */
  hotCap: bigint | null;
  /** A token's withdrawal fee while it or the chain's coin has no price. */
  flatFee: bigint;
}

declare module '../db/tables' {
  interface Tables {
    /** With `pausedByIncident`, custody set `paused` and clears it when its incidents are resolved. */
    assets: Asset & AssetLimits & { pausedByIncident: Generated<boolean> };
    /** Contracts that the operator listed, beyond the verified ones that ship. */
    listedTokens: { asset: string; chain: string; contract: string; decimals: number };
  }
}

export const assetMigrations = {
  '0040_assets': `
    create table assets (
      id text primary key,
      symbol text not null,
      name text not null,
      decimals smallint not null,
      precision smallint not null,
      paused boolean not null,
      min_deposit numeric(78, 0) not null,
      hot_cap numeric(78, 0),
      flat_fee numeric(78, 0) not null
    );
    create trigger fixed_scale before update of id, decimals or delete on assets
      execute function refuse_change();
    create table listed_tokens (
      asset text not null references assets,
      chain text not null,
      contract text not null,
      decimals smallint not null,
      primary key (asset, chain),
      unique (chain, contract)
    )`,
};
