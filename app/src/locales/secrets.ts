import { defineWords } from './words';

export const secretWords = defineWords('secrets', {
  phrase: ['Recovery phrase', '助记词'],
  key: ['Private key', '私钥'],
  phraseHint: ['12 or 24 words, in English or Chinese.', '12 或 24 个英文单词或汉字。'],
  keyHint: [
    '64 hex digits, or a Bitcoin or Litecoin key (WIF).',
    '64 位十六进制字符，或比特币、莱特币私钥（WIF）。',
  ],
  words_one: ['{{count}} word', '{{count}} 个词'],
  words_other: ['{{count}} words', '{{count}} 个词'],
  hasPassphrase: ['Add a passphrase', '添加密码短语'],
  hasPassphraseHint: ['Only if you set one before.', '仅在设置过时才需要。'],
  passphrase: ['Passphrase', '密码短语'],
  passphraseHint: [
    'Capitals and spaces count. Any difference opens another wallet.',
    '区分大小写和空格，任何差别都会得到另一个钱包。',
  ],
  show: ['Show', '显示'],
  hide: ['Hide', '隐藏'],
  wordAt: ['Word {{position}}', '第 {{position}} 个词'],
  wrongWord: [
    'That is not word {{position}} of your phrase.',
    '这不是第 {{position}} 个词，请核对你抄写的内容。',
  ],
  phraseWarning: [
    'Anyone with these words can take your funds. Sycee never asks for them.',
    '任何人拿到这些词都能转走你的资产。元宝绝不会向你索取。',
  ],
  keyWarning: [
    'Anyone with this key can take your funds. Sycee never asks for it.',
    '任何人拿到该私钥都能转走你的资产。元宝绝不会向你索取。',
  ],
  phraseReveal: ['Show recovery phrase', '查看助记词'],
  keyReveal: ['Show private key', '查看私钥'],
  copiedBriefly: ['Copied for {{seconds}} seconds', '已复制，{{seconds}} 秒后自动清除'],
  backup: ['Backup phrase', '备份助记词'],
  whichWallet: ['Which wallet?', '选择钱包'],
});
