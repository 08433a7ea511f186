import { defineWords } from './words';

export const sideTransferWords = defineWords('side-transfer', {
  toCustodial: ['Move to custodial', '转入托管账户'],
  toSelfCustody: ['Move to self-custody', '转入自托管钱包'],
  confirmations: ['Confirmations', '等待网络确认'],
  seenOf: ['{{seen}} of {{needed}}', '{{seen}} / {{needed}}'],
  pending: ['On its way', '转入中'],
  failed: ['Not moved', '未转入'],
  canLeave: [
    'You can leave this screen. The Wallet tab shows when it is ready.',
    '你可以离开此页面，到账后钱包页会提示。',
  ],
  underMinimum: [
    'This is under the minimum deposit. It is credited once more arrives.',
    '金额低于最低充值额，累计达到后才会入账。',
  ],
  underReview: [
    'This transfer is being reviewed before it is credited.',
    '该笔转账正在审核，通过后入账。',
  ],
  failureNotice: [
    'The transfer did not go through. The coins are still in your wallet.',
    '转账未成功，资产仍在你的钱包中。',
  ],
  viewTransfer: ['View the transfer', '查看转账'],
});
