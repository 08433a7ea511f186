import { lookUpToken, searchTokens } from '@sycee/domain/api/tokens';
import { limitNodeUse } from '../chains/limit-node-use';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { requireToken, storeVerifiedTokens } from './catalogue';
import { importTokensCommand } from './import-command';
import { searchCatalogue } from './search';
import { tokenMigrations } from './tables';

export const tokensFeature: Feature = {
  name: 'tokens',
  migrations: tokenMigrations,
  prepare: storeVerifiedTokens,
  commands: [importTokensCommand],
  routes: [
    route(searchTokens, (ctx, { query }) => searchCatalogue(ctx, query)),
    route(lookUpToken, async (ctx, { user, params }) => {
      await limitNodeUse(ctx, user.id);
      return requireToken(ctx, params.chain, params.contract);
    }),
  ],
};
