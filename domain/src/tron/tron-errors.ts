import { defineErrors } from '../errors';

export const tronError = defineErrors({
  tron_insufficient: {
    en: 'The balance does not cover this amount and the network fee.',
    zh: '余额不足以支付该金额和网络费。',
  },
  tron_fee_unpaid: {
    en: 'This send needs {{fee}} TRX for the network fee. Receive some TRX first.',
    zh: '这笔交易需要 {{fee}} TRX 网络费，请先转入一些 TRX。',
  },
  tron_inactive: {
    en: 'This TRON address cannot send until it has received some TRX.',
    zh: '该 TRON 地址需先收到 TRX 激活后才能发送。',
  },
  tron_to_self: {
    en: 'TRON does not allow sending TRX to the same address.',
    zh: 'TRON 不允许向同一地址发送 TRX。',
  },
  tron_fee_too_high: {
    en: 'A network fee of {{fee}} TRX is above the safety limit.',
    zh: '网络费 {{fee}} TRX 超出安全上限。',
  },
  tron_would_fail: {
    en: 'The token would refuse this transfer, so it was not sent.',
    zh: '该代币会拒绝这笔转账，因此未发送。',
  },
  tron_unreadable: { en: 'This is not a valid TRON transfer.', zh: '这不是有效的 TRON 转账。' },
  tron_expired: {
    status: 409,
    en: 'This send waited too long and has expired. Review it again.',
    zh: '这笔交易等待过久已过期，请重新确认。',
  },
  tron_refused: {
    en: 'TRON refused this transaction: {{reason}}',
    zh: 'TRON 拒绝了这笔交易：{{reason}}',
  },
});
