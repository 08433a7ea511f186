import type { Language } from '@sycee/domain/errors';

const en = {
  locale: 'en',
  brand: 'Sycee',
  languageName: 'English',
  title: (store: string) => `Pay ${store}`,
  status: {
    awaiting: 'Awaiting payment',
    underpaid: 'Underpaid',
    confirming: 'Confirming',
    paid: 'Paid',
    expired: 'Expired',
  },
  outcome: {
    confirming:
      'Your payment was seen in time and is waiting for the network to confirm it. Do not pay again.',
    paid: 'Thank you. The store has received your payment.',
    expired:
      'Do not pay this order; ask the store for a new one. If you already sent money, give the store the order number for a refund.',
  },
  topUp: (amount: string) => `${amount} is still due. Send it before the time runs out.`,
  network: 'Network',
  qrCode: 'Payment QR code',
  sendOnly: (symbol: string, chain: string) =>
    `Scan with any wallet. Send only ${symbol} on ${chain}, with network fees paid on top.`,
  balanceOnly: 'This order can only be paid from a Sycee account. Scan the code with the app.',
  amountToSend: (symbol: string) => `${symbol} to send`,
  address: 'Address',
  copy: 'Copy',
  copyLabel: (label: string) => `Copy ${label}`,
  copied: 'Copied',
  received: 'Received',
  receivedOf: (received: string, total: string) => `${received} of ${total}`,
  order: 'Order',
  payWithApp: 'Pay with Sycee, free',
  openWallet: 'Open in another wallet',
  noConnection: 'No connection. The status shown may be out of date.',
  noScript: 'Reload this page to see the latest status.',
  needsScript: 'Turn on JavaScript to continue.',
  enterAmount: 'Enter the amount to pay',
  coin: 'Coin',
  amount: 'Amount',
  continue: 'Continue',
  requestFailed: 'No connection. Try again.',
  linkUnavailable: 'This link cannot be used',
  linkUnknown: 'Check the link, or ask the store for a new one.',
};

export type Messages = typeof en;

const zh: Messages = {
  locale: 'zh-Hans',
  brand: '元宝',
  languageName: '中文',
  title: (store) => `向 ${store} 付款`,
  status: {
    awaiting: '等待付款',
    underpaid: '未付足',
    confirming: '确认中',
    paid: '已支付',
    expired: '已过期',
  },
  outcome: {
    confirming: '已在有效期内检测到你的付款，正在等待网络确认。请勿重复支付。',
    paid: '谢谢，店铺已收到你的付款。',
    expired: '请勿再支付此订单，请让店铺重新开单。如已转账，请向店铺提供订单号申请退款。',
  },
  topUp: (amount) => `还需支付 ${amount}，请在倒计时结束前补足。`,
  network: '网络',
  qrCode: '付款二维码',
  sendOnly: (symbol, chain) => `可用任意钱包扫码。请仅通过 ${chain} 发送 ${symbol}，网络费需另付。`,
  balanceOnly: '此订单仅支持元宝账户支付，请用元宝扫码。',
  amountToSend: (symbol) => `应付 ${symbol}`,
  address: '地址',
  copy: '复制',
  copyLabel: (label) => `复制${label}`,
  copied: '已复制',
  received: '已收到',
  receivedOf: (received, total) => `${received} / ${total}`,
  order: '订单号',
  payWithApp: '用元宝支付，免手续费',
  openWallet: '用其他钱包打开',
  noConnection: '无网络连接，显示的状态可能不是最新的。',
  noScript: '请刷新页面查看最新状态。',
  needsScript: '请启用 JavaScript 后继续。',
  enterAmount: '请输入付款金额',
  coin: '币种',
  amount: '金额',
  continue: '继续',
  requestFailed: '无网络连接，请重试。',
  linkUnavailable: '此链接无法使用',
  linkUnknown: '请检查链接，或向店铺索取新的链接。',
};

export const messagesByLanguage: Record<Language, Messages> = { en, zh };

/** Browsers list `Accept-Language` in order of preference, so the first supported tag wins. */
export function negotiateLanguage(acceptLanguage = ''): Language {
  const match = /(?:^|,)\s*(en|zh)\b/.exec(acceptLanguage.toLowerCase());
  return match?.[1] === 'zh' ? 'zh' : 'en';
}
