import * as api from '@sycee/domain/api/aml';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { deleteList, readLists, saveList } from './lists';
import { screenAddress, screenName } from './screen';
import { amlMigrations } from './tables';

export const amlFeature: Feature = {
  name: 'aml',
  migrations: amlMigrations,
  routes: [
    route(api.listScreeningLists, readLists),
    route(api.uploadScreeningList, (ctx, { user, query, body }) =>
      saveList(ctx, user.id, query.name, body),
    ),
    route(api.deleteScreeningList, (ctx, { user, params }) => deleteList(ctx, user.id, params.id)),
    route(api.searchScreeningLists, async (ctx, { body: { text } }) => [
      ...(await screenName(ctx, text)),
      ...(await screenAddress(ctx, text)),
    ]),
  ],
};
