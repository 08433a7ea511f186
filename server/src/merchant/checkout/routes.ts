import { idParams } from '@sycee/domain/api/endpoint';
import * as api from '@sycee/domain/api/merchant-checkout';
import { requestError } from '@sycee/domain/api/request-errors';
import { type Language, SyceeError } from '@sycee/domain/errors';
import type { FastifyReply } from 'fastify';
import { route } from '../../http/route';
import { readStorefront } from '../stores';
import type { Html } from './html';
import { renderErrorPage } from './layout';
import { messagesByLanguage, negotiateLanguage } from './messages';
import { renderOrderPage } from './order-page';
import { readCheckout } from './read-checkout';
import { readStaticFile } from './static-files';
import { renderStorefrontPage } from './storefront-page';

const CONTENT_SECURITY_POLICY =
  "default-src 'self'; base-uri 'none'; object-src 'none'; form-action 'none'; frame-ancestors 'none'";

interface PageRequest {
  params: { id: string };
  query: { lang?: Language };
  reply: FastifyReply;
}

/** Renders a page in the payer's language. A refusal becomes an error page with its status code. */
async function servePage(
  { params, query, reply }: PageRequest,
  render: (language: Language) => Promise<Html>,
): Promise<Buffer> {
  const language = query.lang ?? negotiateLanguage(reply.request.headers['accept-language']);
  reply.type('text/html; charset=utf-8').header('content-security-policy', CONTENT_SECURITY_POLICY);
  try {
    if (!idParams.safeParse(params).success) throw requestError('not_found');
    return Buffer.from((await render(language)).markup);
  } catch (error) {
    if (!(error instanceof SyceeError)) throw error;
    const { linkUnknown } = messagesByLanguage[language];
    const reason = error.code === 'not_found' ? linkUnknown : error.messageIn(language);
    reply.status(error.status);
    return Buffer.from(renderErrorPage(language, reason).markup);
  }
}

export const pageRoutes = [
  route(api.getCheckoutPage, (ctx, request) =>
    servePage(request, async (language) =>
      renderOrderPage(await readCheckout(ctx, request.params.id, request.query.chain), language),
    ),
  ),
  route(api.getStorefrontPage, (ctx, request) =>
    servePage(request, async (language) =>
      renderStorefrontPage(await readStorefront(ctx, request.params.id), language),
    ),
  ),
  route(api.getCheckoutAsset, async (_ctx, { params, reply }) => {
    const { content, contentType, maxAgeSeconds } = await readStaticFile(params.name);
    reply.type(contentType).header('cache-control', `public, max-age=${maxAgeSeconds}`);
    return content;
  }),
];
