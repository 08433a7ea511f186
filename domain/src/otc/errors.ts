import { defineErrors } from '../errors';

export const otcError = defineErrors({
  otc_advert_unavailable: {
    status: 409,
    en: 'This advert is no longer on offer.',
    zh: '该广告已下架。',
  },
  otc_advert_changed: {
    status: 409,
    en: 'The advertiser has changed this advert. Check its price and terms again.',
    zh: '广告方已修改该广告，请重新核对价格和条款。',
  },
  otc_advert_uncovered: {
    status: 409,
    en: 'The seller no longer has enough for this order. Try a smaller amount or another advert.',
    zh: '卖家余额已不足以成交该订单，请减少数量或选择其他广告。',
  },
  otc_advert_limit: {
    status: 409,
    en: 'You can have {{max}} adverts. Delete one first.',
    zh: '最多可发布 {{max}} 条广告，请先删除一条。',
  },
  otc_own_advert: { status: 409, en: 'This is your own advert.', zh: '这是你自己的广告。' },
  otc_limits_reversed: {
    en: 'The largest order cannot be less than the smallest.',
    zh: '最高限额不能低于最低限额。',
  },
  otc_amount_out_of_range: {
    en: 'An order must be between {{min}} and {{max}} {{fiat}}.',
    zh: '订单金额须在 {{min}} 至 {{max}} {{fiat}} 之间。',
  },
  otc_amount_too_small: {
    en: 'At this price that amount buys nothing. Enter more.',
    zh: '按此价格，该金额过小，请增加金额。',
  },
  otc_item_sell_only: { en: 'An NFT advert can only sell.', zh: 'NFT 广告只能用于出售。' },
  otc_item_not_held: {
    status: 409,
    en: 'This NFT is not in your custodial account. Deposit it first.',
    zh: '该 NFT 不在你的托管账户中，请先存入。',
  },
  otc_fee_unpriced: {
    status: 409,
    en: 'NFTs cannot be sold for {{fiat}} right now, as there is no rate to work out the fee.',
    zh: '暂无汇率可计算手续费，目前无法以 {{fiat}} 交易 NFT。',
  },
  otc_method_not_offered: {
    en: 'This advert does not take that payment method.',
    zh: '该广告不支持此付款方式。',
  },
  otc_payment_details_required: {
    en: 'Say where the buyer should pay you.',
    zh: '请填写你的收款信息。',
  },
  otc_unpaid_order_limit: {
    status: 409,
    en: 'You have {{max}} orders waiting for payment. Finish one first.',
    zh: '你已有 {{max}} 笔待付款订单，请先完成其中一笔。',
  },
  otc_order_expired: {
    status: 409,
    en: 'The time to pay ran out, and the order was cancelled.',
    zh: '付款已超时，订单已取消。',
  },
  otc_order_closed: { status: 409, en: 'This order has already ended.', zh: '该订单已结束。' },
  otc_order_paid: {
    status: 409,
    en: 'This order is marked as paid, so it cannot be cancelled. Appeal if something is wrong.',
    zh: '订单已标记付款，无法取消。如有问题请申诉。',
  },
  otc_order_unpaid: {
    status: 409,
    en: 'The buyer has not marked this order as paid.',
    zh: '买家尚未标记付款。',
  },
  otc_appeal_limit: {
    status: 409,
    en: 'You can send {{max}} statements for one order.',
    zh: '每笔订单最多可提交 {{max}} 份陈述。',
  },
  otc_image_missing: {
    en: 'One of the images is no longer available. Remove the images and add them again.',
    zh: '有图片已失效，请移除后重新添加。',
  },
  otc_fee_rate_too_high: {
    en: 'The fee can be at most {{max}}%.',
    zh: '手续费率最高为 {{max}}%。',
  },
});
