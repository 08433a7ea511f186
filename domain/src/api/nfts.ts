import { MaxUint256 } from 'ethers';
import { z } from 'zod';
import { defineErrors } from '../errors';
import { toHalfWidth } from '../text';
import { chainKey } from './chains';
import { bytes, done, endpoint, pageOf, pageQuery } from './endpoint';
import { socketEvent } from './socket';
import { addressText } from './tokens';
import { registerWallet } from './wallets';

export const nftError = defineErrors({
  nft_id_invalid: {
    en: 'A token ID is a whole number, such as 42.',
    zh: '代币 ID 应为整数，例如 42。',
  },
  nft_not_found: {
    status: 404,
    en: 'This contract has no ERC-721 NFT with this ID on {{chain}}.',
    zh: '该合约在 {{chain}} 上没有此 ID 的 ERC-721 NFT。',
  },
  nft_not_owned: {
    status: 409,
    en: 'This NFT belongs to another address.',
    zh: '该 NFT 属于其他地址。',
  },
  nft_needs_custody: {
    en: 'To send to a Sycee ID, move this NFT to custody first.',
    zh: '如需转给元宝 ID，请先将该 NFT 转入托管账户。',
  },
  nft_transfer_reverts: {
    en: 'This transfer would fail. The recipient may be a contract that cannot hold NFTs, or this NFT may not be transferable.',
    zh: '这笔转账会失败。收款方可能是无法持有 NFT 的合约，或该 NFT 不可转让。',
  },
  nft_wrong_chain: {
    en: 'This recipient asks for {{requested}}, but this NFT is on {{chain}}.',
    zh: '收款方要求使用 {{requested}}，但该 NFT 在 {{chain}} 上。',
  },
});

/** Parses a uint256 token ID in decimal or 0x hexadecimal, with an optional leading `#`. */
export function parseItemId(text: string): bigint {
  const digits = /^#?(\d+|0x[\da-f]+)$/i.exec(toHalfWidth(text).trim())?.[1];
  if (!digits || BigInt(digits) > MaxUint256) throw nftError('nft_id_invalid');
  return BigInt(digits);
}

export const nftSchema = z.object({
  /** The ledger asset id, as `itemAsset` builds it. Identifies the NFT on both sides. */
  asset: z.string(),
  chain: z.string(),
  contract: z.string(),
  itemId: z.string(),
  /** Falls back to `NFT #<itemId>`. */
  name: z.string(),
  /** Null if the contract has no `name()` or it has not been read yet. */
  collection: z.string().nullable(),
  /** The `hash` parameter of `getNftImage`. */
  imageHash: z.string().nullable(),
  metadataStatus: z.enum(['pending', 'ready', 'failed']),
  /** Its name or its collection's name advertises a site or a giveaway. */
  spam: z.boolean(),
});
export type Nft = z.infer<typeof nftSchema>;

const nftDetailSchema = nftSchema.extend({
  description: z.string().nullable(),
  traits: z.array(z.object({ name: z.string().nullable(), value: z.string() })),
  hidden: z.boolean(),
  /** The side from which the caller can send it; null if neither holds it. */
  side: z.enum(['self', 'custodial']).nullable(),
  /** The id of the account's unconfirmed transaction that transfers it. */
  pendingSendId: z.string().nullable(),
});
export type NftDetail = z.infer<typeof nftDetailSchema>;

const accountParams = registerWallet.params;
const assetParams = z.object({ asset: z.string().regex(/^[\w:-]{1,200}$/) });
const listQuery = pageQuery.extend({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  filter: z.enum(['visible', 'hidden']).default('visible'),
});

export const listWalletNfts = endpoint({
  method: 'GET',
  path: '/wallets/:accountId/nfts',
  summary: 'The ERC-721 NFTs of a self-custody account, newest first',
  access: 'user',
  params: accountParams,
  query: listQuery,
  reply: pageOf(nftSchema),
});

export const listCustodialNfts = endpoint({
  method: 'GET',
  path: '/custody/nfts',
  summary: 'The ERC-721 NFTs in your custodial account, excluding those in escrow',
  access: 'user',
  query: listQuery,
  reply: pageOf(nftSchema),
});

export const addNft = endpoint({
  method: 'POST',
  path: '/wallets/:accountId/nfts',
  summary: 'Add an NFT that the account owns but the scanner has not seen; safe to repeat',
  access: 'user',
  params: accountParams,
  body: z.object({ chain: chainKey, contract: addressText, itemId: z.string().max(100) }),
  reply: z.object({ asset: z.string() }),
});

export const getNft = endpoint({
  method: 'GET',
  path: '/nfts/:asset',
  summary: 'One NFT with its traits, and which side of your wallet holds it',
  access: 'user',
  params: assetParams,
  query: accountParams.partial(),
  reply: nftDetailSchema,
});

export const refreshNft = endpoint({
  method: 'POST',
  path: '/nfts/:asset/refresh',
  summary: 'Read an NFT’s owner, metadata and image again, in the background',
  access: 'user',
  params: assetParams,
  reply: done,
});

export const setNftVisibility = endpoint({
  method: 'PUT',
  path: '/nfts/:asset/visibility',
  summary: 'Hide or show the NFT’s whole collection in your lists',
  access: 'user',
  params: assetParams,
  body: z.object({ hidden: z.boolean() }),
  reply: done,
});

const imageSizeSchema = z.enum(['thumbnail', 'large']);
export type NftImageSize = z.infer<typeof imageSizeSchema>;

export const getNftImage = endpoint({
  method: 'GET',
  path: '/nft-images/:hash/:size',
  summary: 'An NFT’s image, re-encoded as WebP',
  access: 'public',
  params: z.object({ hash: z.string().regex(/^\w{1,64}$/), size: imageSizeSchema }),
  reply: bytes,
});

/** One of the user's self-custody accounts gained or lost an NFT. */
export const nftsUpdated = socketEvent('nfts.updated', z.object({}));
