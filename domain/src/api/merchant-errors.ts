import { defineErrors } from '../errors';

export const merchantError = defineErrors({
  store_exists: { status: 409, en: 'This account already has a store.', zh: '该账户已注册店铺。' },
  store_missing: { status: 404, en: 'Register a store first.', zh: '请先注册店铺。' },
  store_unavailable: {
    status: 409,
    en: 'This store cannot take payments for now.',
    zh: '该店铺暂时无法收款。',
  },
  store_asset_not_accepted: {
    en: 'This store does not accept {{symbol}}.',
    zh: '该店铺不接受 {{symbol}}。',
  },
  payment_order_below_minimum: {
    en: 'An order paid on {{chain}} must be at least {{min}} {{symbol}}.',
    zh: '通过 {{chain}} 支付的订单至少为 {{min}} {{symbol}}。',
  },
  payment_order_expired: {
    status: 409,
    en: 'This order has expired. Ask the store for a new one.',
    zh: '该订单已过期，请让店铺重新开单。',
  },
  payment_order_paid: { status: 409, en: 'This order is already paid.', zh: '该订单已支付。' },
  payment_above_due: {
    status: 409,
    en: 'Only {{due}} {{symbol}} is left to pay. Nothing was sent.',
    zh: '该订单仅剩 {{due}} {{symbol}} 待付，本次未扣款。',
  },
  payment_wrong_asset: {
    en: 'This order must be paid in {{symbol}}.',
    zh: '该订单须使用 {{symbol}} 支付。',
  },
  payment_to_own_store: { en: 'This is your own store.', zh: '这是你自己的店铺。' },
  refund_not_due: {
    status: 409,
    en: 'This payment has nothing left to refund.',
    zh: '该笔付款没有可退金额。',
  },
  refund_destination_invalid: {
    en: 'A payment from a Sycee account goes back to that account. For any other, enter the Sycee ID or address that the payer gave you.',
    zh: '来自元宝账户的付款只能退回原账户；其他付款请填写付款人提供的元宝 ID 或地址。',
  },
  refund_to_sender: {
    en: 'The payment came from this address, which may be an exchange’s. Ask the payer for another address or their Sycee ID.',
    zh: '这是付款的来源地址，可能属于交易所。请向付款人索取其他地址或元宝 ID。',
  },
  webhook_url_invalid: {
    en: 'Enter an https:// address on the public internet.',
    zh: '请输入可从公网访问的 https:// 地址。',
  },
  webhook_missing: {
    status: 409,
    en: 'Set a webhook address first.',
    zh: '请先设置 Webhook 地址。',
  },
});
