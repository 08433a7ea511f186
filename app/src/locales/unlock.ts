import { defineWords } from './words';

export const unlockWords = defineWords('unlock', {
  unlock: ['Unlock Sycee', '解锁元宝'],
  reinstalled: [
    'Your wallet from an earlier install is still here.',
    '本机仍保存着上次安装时的钱包。',
  ],
  forgotPin: ['Forgot PIN?', '忘记 PIN 码？'],
  resetTitle: ['Reset your PIN', '重置 PIN 码'],
  phraseResetLead: [
    'Enter the recovery phrase of “{{name}}”. Every wallet on this phone is kept.',
    '请输入“{{name}}”的助记词，本机的所有钱包都会保留。',
  ],
  keyResetLead: [
    'Enter the private key of “{{name}}”. Every wallet on this phone is kept.',
    '请输入“{{name}}”的私钥，本机的所有钱包都会保留。',
  ],
  startOver: ['Erase and start over', '抹除并重新开始'],
  eraseTitle: ['Erase Sycee?', '抹除元宝？'],
  eraseLead: [
    'This removes every recovery phrase and private key from this phone. It cannot be undone.',
    '将删除本机的所有助记词和私钥。\n此操作无法撤销。',
  ],
  eraseSelf: [
    'Self-custody funds come back only with your own backup. Sycee has no copy.',
    '只有你自己的备份才能找回自托管资产，元宝没有副本。',
  ],
  eraseCustodial: [
    'Custodial funds stay in your account. Without your first wallet, a new sign-in waits before it can move them.',
    '托管资产仍在你的账户中。若没有首个钱包，重新登录后需度过安全等待期才能动用。',
  ],
  understood: ['I understand', '我已了解'],
  understoodRisk: ['A wallet with no backup is lost for good.', '没有备份的钱包将永久丢失。'],
  erase: ['Erase everything', '全部抹除'],
  unreadableTitle: ['Your wallet did not open', '无法打开钱包'],
  unreadableLead: [
    'Sycee could not read this phone’s secure storage. Nothing was changed. Restart the phone or update Sycee, then try again.',
    '元宝无法读取本机的安全存储，数据未被改动。请重启手机或更新元宝后重试。',
  ],
});
