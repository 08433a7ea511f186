import { z } from 'zod';
import { defineErrors } from '../errors';
import { tokenSchema } from '../tokens/token';
import { chainKey } from './chains';
import { done, endpoint } from './endpoint';

export const tokenError = defineErrors({
  token_not_found: {
    status: 404,
    en: 'There is no token at this address on {{chain}}. Check the address and the chain.',
    zh: '{{chain}} 上的该地址不是代币合约，请检查地址和所选的链。',
  },
  too_many_tokens: {
    status: 409,
    en: 'You can add up to {{limit}} tokens by address. Tokens that you receive still appear.',
    zh: '最多可手动添加 {{limit}} 个代币，收到的代币仍会自动显示。',
  },
});

export const addressText = z.string().max(200);
export const tokenIdText = z.string().max(100);
const contractOnChain = z.object({ chain: chainKey, contract: addressText });

export const searchTokens = endpoint({
  method: 'GET',
  path: '/tokens',
  summary: 'Search the offered chains’ tokens by symbol, name or address, verified first',
  access: 'public',
  query: z.object({
    query: z.string().max(100).default(''),
    chain: chainKey.optional(),
    limit: z.coerce.number<number>().int().min(1).max(100).default(30),
  }),
  reply: z.array(tokenSchema),
});

export const lookUpToken = endpoint({
  method: 'GET',
  path: '/tokens/:chain/:contract',
  summary: 'Describe any ERC-20 or TRC-20, with decimals from its contract',
  access: 'user',
  params: contractOnChain,
  reply: tokenSchema,
});

export const addToken = endpoint({
  method: 'POST',
  path: '/wallet-tokens',
  summary: 'Show a token in all of your self-custody accounts, even with no balance',
  access: 'user',
  body: contractOnChain,
  reply: tokenSchema,
});

export const hideToken = endpoint({
  method: 'PUT',
  path: '/wallet-tokens/hidden',
  summary: 'Hide a token, or show it again; showing one also clears its spam mark',
  access: 'user',
  body: z.object({ tokenId: tokenIdText, hidden: z.boolean() }),
  reply: done,
});
