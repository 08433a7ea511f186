import { defineErrors } from '@sycee/domain/errors';

export const vaultError = defineErrors({
  pin_wrong: { en: 'Wrong PIN. {{left}} tries left.', zh: 'PIN 码错误，还可尝试 {{left}} 次。' },
  pin_last_try: {
    en: 'Wrong PIN. One more locks Sycee for 5 minutes.',
    zh: 'PIN 码错误，再错一次将锁定 5 分钟。',
  },
  pin_locked: { en: 'Too many wrong PINs.', zh: 'PIN 码错误次数过多。' },
  biometrics_changed: {
    en: 'This phone’s biometrics changed. Enter your PIN, then turn them on again in Profile.',
    zh: '本机的生物识别信息已更改。请输入 PIN 码，之后可在“我的”中重新开启。',
  },
  not_first_wallet: {
    en: 'This does not match the first wallet on this phone. If it has a passphrase, add that too.',
    zh: '与本机的首个钱包不匹配。如果设置过密码短语，请一并输入。',
  },
  vault_exists: {
    en: 'This phone already holds a wallet. Unlock or erase it first.',
    zh: '本机已有钱包，请先解锁或抹除。',
  },
  vault_closed: { en: 'Enter your PIN again to continue.', zh: '请重新输入 PIN 码后继续。' },
  vault_unreadable: {
    en: 'Sycee could not read its secure storage.',
    zh: '元宝无法读取安全存储。',
  },
  account_exists: {
    en: 'This wallet is already here, as “{{name}}”.',
    zh: '该钱包已存在，名为“{{name}}”。',
  },
  account_missing: { en: 'This account is no longer on this phone.', zh: '本机已没有该账户。' },
  too_many_accounts: {
    en: 'A phone holds up to {{max}} accounts. Remove one first.',
    zh: '每台手机最多 {{max}} 个账户，请先移除一个。',
  },
  backup_differs: {
    en: 'That does not match this wallet, so nothing was removed. Check your backup.',
    zh: '输入内容与该钱包不符，未移除任何内容。请核对你的备份。',
  },
  last_account: {
    en: 'Add another wallet before you remove the only one.',
    zh: '请先添加其他钱包，再移除唯一的钱包。',
  },
});
