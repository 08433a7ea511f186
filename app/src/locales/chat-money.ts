import { defineWords } from './words';

export const chatMoneyWords = defineWords('chat-money', {
  coin: ['Coin', '币种'],
  recipient: ['To', '收款人'],
  chooseMember: ['Choose a member', '选择成员'],
  total: ['Total', '总金额'],
  shares: ['Shares', '红包个数'],
  sharesRange: ['1 to {{max}}', '1 至 {{max}} 个'],
  groupSize: ['{{count}} in this group', '本群共 {{count}} 人'],
  random: ['Random', '拼手气'],
  equal: ['Equal', '平均分'],
  note: ['Note', '备注'],
  greeting: ['Greeting', '祝福语'],
  defaultGreeting: ['Best wishes!', '恭喜发财，大吉大利'],
  available: ['Custodial {{amount}}', '托管余额 {{amount}}'],
  balanceAfter: ['Balance after', '付款后余额'],
  noFunds: [
    'Money in chat comes from your custodial balance, which holds no coins yet.',
    '聊天中的转账和红包使用托管余额，你目前还没有托管资产。',
  ],
  receive: ['Receive', '收款'],
  transferFinal: ['It arrives at once and cannot be taken back.', '转账即时到账，无法撤回。'],
  packetReturns: [
    'What is not claimed in 24 hours returns to you.',
    '24 小时内未领取的金额将退回给你。',
  ],
  confirmTransfer: ['Send {{amount}} to {{name}}', '向 {{name}} 转账 {{amount}}'],
  confirmPacket: [
    'Send a red packet of {{amount}} to {{name}}',
    '向 {{name}} 发送 {{amount}} 的红包',
  ],

  tapToOpen: ['Tap to open', '点击领取'],
  youGot: ['You got {{amount}}', '你领到了 {{amount}}'],
  unopened: ['Not opened yet', '尚未领取'],
  empty: ['All shares taken', '已被领完'],
  expired: ['Expired', '已过期'],
  sharesLeft: ['{{left}} of {{count}} left', '剩余 {{left}}/{{count}}'],
  packetFrom: ['From {{name}}', '来自 {{name}}'],
  opening: ['Opening', '正在打开'],
  credited: ['Added to your custodial balance', '已存入你的托管余额'],
  openedBefore: ['You already opened this one', '你已领过这个红包'],
  claimed: [
    '{{claimed}} of {{count}} opened · {{total}} in all',
    '已领取 {{claimed}}/{{count}} · 共 {{total}}',
  ],
  luckiest: ['Luckiest', '手气最佳'],
  returnsAt: [
    'What is left returns to {{name}} on {{time}}.',
    '未领取的金额将于 {{time}} 退回给 {{name}}。',
  ],
  returned: ['{{amount}} went back to {{name}}.', '{{amount}} 已退回给 {{name}}。'],
});
