import { defineWords } from './words';

export const otcOrderWords = defineWords('otc-order', {
  open: ['Open', '进行中'],
  closed: ['Ended', '已结束'],
  noOrders: ['No orders here. Pick an advert to start one.', '暂无订单。选择一条广告即可下单。'],
  browseAdverts: ['See adverts', '查看广告'],

  escrowed: ['Awaiting payment', '待付款'],
  paid: ['Awaiting release', '待放行'],
  released: ['Completed', '已完成'],
  cancelled: ['Cancelled', '已取消'],
  paidLate: ['Paid late', '超时付款'],
  disputed: ['In appeal', '申诉中'],
  resolved: ['Resolved', '已裁定'],

  createdStep: ['Created', '已下单'],
  escrowStep: ['In escrow', '已担保'],
  paidStep: ['Paid', '已付款'],
  releasedStep: ['Released', '已放行'],

  exchangeFor: ['for {{amount}}', '对应 {{amount}}'],
  'buyer.escrowed': [
    'Pay the seller outside Sycee ({{method}}), then tap “I have paid” before the time runs out.',
    '请自行通过{{method}}向卖家付款，并在倒计时结束前点击“我已付款”。',
  ],
  'seller.escrowed': [
    'Your crypto is in escrow. It comes back to you if the buyer does not pay in time.',
    '你的资产已进入担保。买家未按时付款将自动退回。',
  ],
  'buyer.paid': [
    'The seller is checking your payment. The crypto stays in escrow until then.',
    '卖家正在核实你的付款，在此之前资产将保持担保状态。',
  ],
  'seller.paid': [
    'Release only when you see the money in your own account, from the buyer’s verified name. A screenshot is not proof.',
    '请确认款项已到账、且付款人与买家认证姓名一致后再放行。截图不能作为到账凭证。',
  ],
  'buyer.released': ['It is now in your custodial account.', '资产已转入你的托管账户。'],
  'seller.released': ['You released it to the buyer.', '你已将资产放行给买家。'],
  'buyer.disputed': [
    'An operator will decide. The crypto stays in escrow, and you can add evidence.',
    '运营人员将进行裁定。资产保持担保状态，你可以补充证据。',
  ],
  'seller.disputed': [
    'An operator will decide. Add your evidence, or release if the money has arrived.',
    '运营人员将进行裁定。请提交你的证据；如已到账，也可直接放行。',
  ],
  'buyer.paidLate': [
    'We told the seller, who can still release or send your money back. Send them your receipt in the chat.',
    '已通知卖家，对方仍可放行或退款。请在聊天中发送付款凭证。',
  ],
  'seller.paidLate': [
    'The order timed out, but the buyer says they paid. If the money is in your account, release from your balance or send it back.',
    '订单已超时，但买家称已付款。如款项已到账，请从余额中放行，或将款项退回。',
  ],
  'cancelled.buyer': [
    'The buyer cancelled. The escrow went back to the seller.',
    '买家已取消订单，担保资产已退回卖家。',
  ],
  'cancelled.timeout': [
    'It was not marked as paid in time. The escrow went back to the seller.',
    '订单未按时标记付款，担保资产已退回卖家。',
  ],
  'resolved.release': [
    'An operator released the escrow to the buyer: {{note}}',
    '运营人员已将担保资产放行给买家：{{note}}',
  ],
  'resolved.refund': [
    'An operator returned the escrow to the seller: {{note}}',
    '运营人员已将担保资产退回卖家：{{note}}',
  ],

  payTo: ['Pay to', '收款信息'],
  paymentDetails: ['Account', '收款信息'],
  amountToPay: ['Amount to pay', '付款金额'],
  paymentReference: ['Payment reference', '付款附言'],
  sellerName: ['Seller’s verified name', '卖家认证姓名'],
  buyerName: ['Buyer’s verified name', '买家认证姓名'],
  reference: ['Order number', '订单号'],
  yourFee: ['Your fee', '你的手续费'],
  feeWaived: ['Not charged', '未收取'],
  createdAt: ['Created', '下单时间'],
  paidAt: ['Marked paid', '标记付款时间'],
  chat: ['Chat', '聊天'],
  markPaid: ['I have paid', '我已付款'],
  markPaidTitle: ['Have you paid?', '确认已付款？'],
  markPaidText: [
    'Sycee does not send it for you. Confirm only if you have paid {{amount}} yourself. You cannot cancel after this.',
    '元宝不会代你付款。请确认你已自行支付 {{amount}}，确认后无法取消订单。',
  ],
  reportLatePayment: ['Already paid?', '已经付款？'],
  reportLatePaymentText: [
    'Do not pay now: the crypto has left escrow. If you already sent {{amount}}, we will ask the seller to release it or send your money back.',
    '资产已退出担保，请勿再付款。如你已支付 {{amount}}，我们将请卖家放行或退款。',
  ],
  tellSeller: ['Tell the seller', '通知卖家'],
  cancelOrder: ['Cancel order', '取消订单'],
  cancelOrderText: [
    'Do not cancel if you have paid: the crypto goes back to the seller. Cancelling lowers your completion rate.',
    '如已付款请勿取消，资产将退回卖家。取消订单会降低你的成交率。',
  ],
  release: ['Release', '放行'],
  releasePin: [
    'I received {{fiat}}. Release {{amount}} to {{name}}',
    '我已收到 {{fiat}}，向 {{name}} 放行 {{amount}}',
  ],

  appeal: ['Appeal', '申诉'],
  addEvidence: ['Add evidence', '补充证据'],
  appealNote: [
    'Only operators see what you send here. They can read just the chat messages that you choose.',
    '此处提交的内容仅运营人员可见，他们只能查看你选择的聊天消息。',
  ],
  statement: ['What happened?', '情况说明'],
  statementRequired: ['Say what happened.', '请说明情况。'],
  yourStatement: ['Your statement · {{time}}', '你的陈述 · {{time}}'],
  images: ['Receipts and screenshots', '凭证和截图'],
  image: ['Image {{number}}', '图片 {{number}}'],
  addImage: ['Add an image', '添加图片'],
  removeImage: ['Remove image {{number}}', '移除图片 {{number}}'],
  chatMessages: ['Chat messages', '聊天消息'],
  chosenCount: ['{{count}} chosen', '已选 {{count}} 条'],
  submitAppeal: ['Send to an operator', '提交给运营人员'],
});
