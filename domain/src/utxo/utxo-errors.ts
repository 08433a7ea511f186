import { defineErrors } from '../errors';

export const utxoError = defineErrors({
  coins_insufficient: {
    en: 'There is not enough {{symbol}} for this amount and the network fee.',
    zh: '{{symbol}} 不足以支付该金额和网络费。',
  },
  coins_dust: {
    en: 'The network does not carry less than {{minimum}} {{symbol}} to this address.',
    zh: '向该地址发送的金额不能少于 {{minimum}} {{symbol}}。',
  },
  coins_too_many: {
    en: 'This needs more than {{limit}} of your coins. Send it in parts, starting with Max.',
    zh: '这笔交易需要超过 {{limit}} 笔零钱，请先用“最大”分批发送。',
  },
  coins_fee_too_high: {
    en: 'A network fee of {{fee}} {{symbol}} is above the safety limit. Choose a slower speed or try later.',
    zh: '网络费 {{fee}} {{symbol}} 超出安全上限，请选择较慢的速度或稍后再试。',
  },
  coins_unproved: {
    en: 'What the server says about your coins does not check out. Nothing was signed.',
    zh: '服务器提供的余额信息未通过校验，未进行任何签名。',
  },
  coins_not_replaceable: {
    status: 409,
    en: 'This transaction can no longer be sped up or cancelled.',
    zh: '这笔交易已无法加速或取消。',
  },
  coins_unreadable: { en: 'This is not a valid transaction.', zh: '这不是有效的交易。' },
  coins_key_invalid: { en: 'This is not a valid public key.', zh: '这不是有效的公钥。' },
  coins_spent: {
    status: 409,
    en: 'Another transaction already uses these coins.',
    zh: '这些币已被另一笔交易使用。',
  },
  coins_fee_too_low: {
    status: 409,
    en: 'The network now asks for a higher fee. Review the send again.',
    zh: '网络当前要求更高的手续费，请重新确认。',
  },
  coins_refused: {
    en: 'The network refused this transaction: {{reason}}',
    zh: '网络拒绝了这笔交易：{{reason}}',
  },
});
