import type { PublicOrder } from '@sycee/domain/api/merchant-orders';
import type { Language } from '@sycee/domain/errors';
import { formatAppLink } from '@sycee/domain/merchant/links';
import { getDisplayStatus, isPayable } from '@sycee/domain/merchant/order';
import { withMinorUnits } from '@sycee/domain/money/minor-units';
import QRCode from 'qrcode';
import { Html, html } from './html';
import { renderLayout } from './layout';
import { type Messages, messagesByLanguage } from './messages';
import type { ChainInstructions, Checkout } from './read-checkout';

/** A longer amount would break between digits at the heading's full size. */
const MAX_FULL_SIZE_AMOUNT_LENGTH = 8;

type Outcome = keyof Messages['outcome'];

const OUTCOME_ICON_PATHS: Record<Outcome, string> = {
  paid: 'M5 12.5l4.5 4.5L19 7.5',
  expired: 'M6.5 6.5l11 11m0-11l-11 11',
  confirming: 'M12 3a9 9 0 1 0 .01 0M12 7.5V12l3 2',
};

async function renderQrCode(text: string, messages: Messages): Promise<Html> {
  const svg = new Html(await QRCode.toString(text, { type: 'svg', margin: 0 }));
  return html`<div class="qr" role="img" aria-label="${messages.qrCode}">${svg}</div>`;
}

const renderCopyRow = (label: string, value: string, messages: Messages) => html`
  <div class="copy-row" role="group" aria-label="${label}">
    <div><span class="muted">${label}</span><strong>${value}</strong></div>
    <button class="text-button" type="button" aria-label="${messages.copyLabel(label)}"
      data-copy="${value}" data-idle-text="${messages.copy}"
      data-copied-text="${messages.copied}">${messages.copy}</button>
  </div>`;

function renderChainLinks({ chain, availableChains }: ChainInstructions, language: Language): Html {
  const links = availableChains.map(
    ({ key, name }) => html`<a class="chip" href="?chain=${key}&amp;lang=${language}"
      aria-current="${String(key === chain.key)}">${name}</a>`,
  );
  return html`<nav class="chips" aria-label="${messagesByLanguage[language].network}">${links}</nav>`;
}

async function renderPaymentCode({ order, instructions }: Checkout, language: Language) {
  const messages = messagesByLanguage[language];
  if (!instructions) {
    return html`${await renderQrCode(order.paymentUrl, messages)}
      <p class="muted">${messages.balanceOnly}</p>`;
  }
  const { chain, address, paymentUri } = instructions;
  // TRON has no standard payment URI, so its code holds the bare address.
  const qrText = chain.family === 'tron' ? address : paymentUri;
  return html`${renderChainLinks(instructions, language)}${await renderQrCode(qrText, messages)}
    <p class="muted">${messages.sendOnly(order.symbol, chain.name)}</p>`;
}

function renderPaymentActions({ order, instructions }: Checkout, messages: Messages): Html {
  const appUrl = formatAppLink({ kind: 'pay', id: order.id });
  const appLink = html`<a class="button" href="${appUrl}">${messages.payWithApp}</a>`;
  if (!instructions) return appLink;
  return html`
    <section class="card">
      ${renderCopyRow(messages.amountToSend(order.symbol), instructions.amount, messages)}
      ${renderCopyRow(messages.address, instructions.address, messages)}
    </section>
    ${appLink}
    <a class="button secondary" href="${instructions.paymentUri}">${messages.openWallet}</a>`;
}

const renderOutcome = (outcome: Outcome, messages: Messages) => html`
  <svg class="outcome ${outcome}" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${OUTCOME_ICON_PATHS[outcome]}"/>
  </svg>
  <p>${messages.outcome[outcome]}</p>`;

function renderDetails(order: PublicOrder, messages: Messages): Html {
  const { symbol, pending } = order;
  const received = messages.receivedOf(order.received, `${order.amount} ${symbol}`);
  const renderRow = (label: string, value: string) =>
    html`<div><dt>${label}</dt><dd>${value}</dd></div>`;
  return html`<dl class="card">
    ${renderRow(messages.received, received)}
    ${pending !== '0' && renderRow(messages.status.confirming, `${pending} ${symbol}`)}
    ${renderRow(messages.order, order.reference)}
  </dl>`;
}

function formatCaption({ fiat, fiatAmount, description }: PublicOrder): string {
  const hasFiatValue = fiat && fiatAmount && fiatAmount !== '0';
  const fiatText = hasFiatValue && `${withMinorUnits(fiatAmount, fiat)} ${fiat}`;
  return [fiatText, description].filter(Boolean).join(' · ');
}

export async function renderOrderPage(checkout: Checkout, language: Language): Promise<Html> {
  const { order, remainingMs, instructions } = checkout;
  const messages = messagesByLanguage[language];
  const status = getDisplayStatus(order);
  const needsTopUp = isPayable(status) && order.due !== order.amount;
  const caption = formatCaption(order);
  const amountClass = order.amount.length > MAX_FULL_SIZE_AMOUNT_LENGTH ? 'long-amount' : '';
  const main = html`<main>
    <p id="offline" class="notice" hidden>${messages.noConnection}</p>
    <noscript><p class="notice">${messages.noScript}</p></noscript>
    <p id="announcement" class="visually-hidden" role="status"></p>
    <div id="order" class="stack" data-id="${order.id}" data-status="${order.status}"
      data-received="${order.received}" data-pending="${order.pending}"
      data-remaining-ms="${remainingMs}">
      <section class="card centered">
        <div>
          <p class="store">${order.storeName}</p>
          <h1 class="${amountClass}">${order.amount} ${order.symbol}</h1>
          ${caption && html`<p class="muted">${caption}</p>`}
        </div>
        <p class="badge ${status}">
          <span id="status">${messages.status[status]}</span>
          ${isPayable(status) && html`<span id="countdown" role="timer"></span>`}
        </p>
        ${needsTopUp && html`<p class="notice">${messages.topUp(`${order.due} ${order.symbol}`)}</p>`}
        ${isPayable(status) ? await renderPaymentCode(checkout, language) : renderOutcome(status, messages)}
      </section>
      ${isPayable(status) && renderPaymentActions(checkout, messages)}
      ${renderDetails(order, messages)}
    </div>
  </main>`;
  return renderLayout({
    language,
    title: messages.title(order.storeName),
    script: 'order.js',
    query: instructions && { chain: instructions.chain.key },
    main,
  });
}
