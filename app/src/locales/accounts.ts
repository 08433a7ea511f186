import { defineWords } from './words';

export const accountWords = defineWords('accounts', {
  list: ['Accounts', '账户'],
  add: ['Add account', '添加账户'],
  details: ['Account', '账户详情'],
  phraseGroup: ['Recovery phrase {{number}}', '助记词 {{number}}'],
  keyGroup: ['Imported keys', '导入的私钥'],
  manage: ['Manage {{name}}', '管理 {{name}}'],
  nextAccount: ['New account', '新建账户'],
  nextAccountHint: ['Uses recovery phrase {{number}}', '使用助记词 {{number}}'],
  newPhrase: ['New recovery phrase', '新建助记词'],
  newPhraseHint: ['A separate wallet', '使用另一组 12 个单词'],
  importWallet: ['Import wallet', '导入钱包'],
  importWalletHint: ['From a phrase or key', '通过助记词或私钥导入'],
  addSummary: ['Add {{names}}', '添加 {{names}}'],
  added: ['{{names}} added', '已添加 {{names}}'],
  name: ['Account name', '账户名称'],
  evmAddress: ['Ethereum and EVM address', '以太坊及 EVM 地址'],
  tronAddress: ['TRON address', 'TRON 地址'],
  evmKey: ['Show Ethereum private key', '查看以太坊私钥'],
  tronKey: ['Show TRON private key', '查看 TRON 私钥'],
  remove: ['Remove account', '移除账户'],
  removeTitle: ['Remove account?', '移除账户？'],
  removeSummary: ['Remove {{name}}', '移除 {{name}}'],
  removed: ['{{name}} removed', '已移除 {{name}}'],
  siblingLead: [
    '“{{name}}” leaves your list and its funds stay on chain. Its recovery phrase stays on this phone.',
    '“{{name}}”将从列表中移除，资产仍在链上，其助记词仍保存在本机。',
  ],
  phraseLead: [
    'The recovery phrase of “{{name}}” leaves this phone. Check your backup first.',
    '“{{name}}”的助记词将从本机删除，请先验证你的备份。',
  ],
  keyLead: [
    'The private key of “{{name}}” leaves this phone. Check your backup first.',
    '“{{name}}”的私钥将从本机删除，请先验证你的备份。',
  ],
  keyEnding: ['Last {{length}} characters of the key', '私钥的最后 {{length}} 位'],
  losesIdentity: [
    'This wallet proves your sign-ins and opens your chats. “{{heir}}” takes over: earlier messages will no longer open, and your contacts are told that your key changed.',
    '该钱包用于验证登录和解密聊天。移除后将由“{{heir}}”接替：之前的消息将无法打开，联系人会收到密钥变更提示。',
  ],
  losesReset: [
    'This is your first wallet. From now on, a forgotten PIN is reset with “{{heir}}”.',
    '这是你的首个钱包。此后若忘记 PIN 码，需使用“{{heir}}”重置。',
  ],
});
