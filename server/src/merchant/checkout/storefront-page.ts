import type { Storefront } from '@sycee/domain/api/merchant-checkout';
import type { Language } from '@sycee/domain/errors';
import { formatAppLink } from '@sycee/domain/merchant/links';
import { type Html, html } from './html';
import { renderLayout } from './layout';
import { messagesByLanguage } from './messages';

export function renderStorefrontPage({ id, name, assets }: Storefront, language: Language): Html {
  const messages = messagesByLanguage[language];
  const assetOptions = assets.map(
    (asset, index) => html`<label class="chip">
      <input type="radio" name="asset" value="${asset.id}" ${index === 0 && 'checked'}>${asset.symbol}
    </label>`,
  );
  const main = html`<main>
    <form class="stack" action="../storefronts/${id}/orders" method="post"
      data-language="${language}" data-offline-text="${messages.requestFailed}">
      <section class="card">
        <div class="centered">
          <h1 class="heading">${name}</h1>
          <p class="muted">${messages.enterAmount}</p>
        </div>
        <fieldset>
          <legend class="muted">${messages.coin}</legend>
          <div class="chips">${assetOptions}</div>
        </fieldset>
        <label class="field">
          <span class="muted">${messages.amount}</span>
          <input name="amount" inputmode="decimal" autocomplete="off" maxlength="40"
            placeholder="0" aria-describedby="error">
        </label>
        <p id="error" class="error" role="alert"></p>
        <noscript><p class="notice">${messages.needsScript}</p></noscript>
      </section>
      <button class="button" type="submit" disabled>${messages.continue}</button>
      <a class="button secondary" href="${formatAppLink({ kind: 'shop', id })}">${messages.payWithApp}</a>
    </form>
  </main>`;
  return renderLayout({ language, title: messages.title(name), script: 'storefront.js', main });
}
