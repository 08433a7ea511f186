import { defineWords } from './words';

export const otcConsoleWords = defineWords('otc-console', {
  disputes: ['OTC disputes', '场外申诉'],
  noDisputes: ['No disputes are waiting.', '暂无待处理的申诉。'],
  buyer: ['Buyer', '买家'],
  seller: ['Seller', '卖家'],
  advertiserFee: ['Advertiser’s fee', '广告方手续费'],
  release: ['Pay buyer', '放行给买家'],
  refund: ['Refund seller', '退回卖家'],
  releasePin: ['Release {{amount}} to {{name}}', '向 {{name}} 放行 {{amount}}'],
  refundPin: ['Return {{amount}} to {{name}}', '向 {{name}} 退回 {{amount}}'],
  noteHint: ['Both parties read this note.', '买卖双方均可看到此备注。'],
  feeSetting: ['OTC fee', '场外手续费'],
  feeHint: [
    'Advertisers pay it on new orders. Open orders keep their fee.',
    '由广告方支付，仅对新订单生效，进行中的订单不受影响。',
  ],
});
