import { defineWords } from './words';

export const profileWords = defineWords('profile', {
  profile: ['Profile', '我的'],
  syceeId: ['Sycee ID', '元宝 ID'],
  displayName: ['Display name', '昵称'],
  editName: ['Change display name', '修改昵称'],
  displayNameHint: [
    'People see it when they pay you or chat with you.',
    '他人向你转账或与你聊天时会看到它。',
  ],
  nameInvalid: ['Enter a name of up to 40 characters.', '请输入不超过 40 个字符的名称。'],
  nameSaved: ['Name saved', '名称已保存'],

  security: ['Wallets and security', '钱包与安全'],
  accounts: ['Accounts', '账户'],
  changePin: ['Change PIN', '修改 PIN 码'],
  currentPinFirst: ['First, the PIN that you use now.', '请先输入当前的 PIN 码。'],
  pinChanged: ['PIN changed', 'PIN 码已修改'],
  biometrics: ['Biometrics', '生物识别'],
  noBiometrics: ['Add a face or fingerprint in Settings first.', '请先在本机录入面容或指纹。'],
  autoLock: ['Auto-lock', '自动锁定'],
  immediately: ['Immediately', '立即'],
  after: ['After {{time}}', '{{time}}后'],

  preferences: ['Preferences', '偏好设置'],
  currency: ['Currency', '货币'],
  language: ['Language', '语言'],
  theme: ['Theme', '主题'],
  system: ['System', '跟随系统'],
  light: ['Light', '浅色'],
  dark: ['Dark', '深色'],

  signInSection: ['Sign-in', '登录'],
  changeEmail: ['Change email', '更改邮箱'],
  signOut: ['Sign out', '退出登录'],
  signOutText: [
    'Your wallets stay on this phone behind your PIN. Sign in again with your email to use them.',
    '钱包仍受 PIN 码保护并保存在本机，用邮箱重新登录即可继续使用。',
  ],

  sessions: ['Sessions', '登录设备'],
  sessionsLead: [
    'Where your account is signed in. Sign out any that you do not know.',
    '以下设备已登录你的账户，如有陌生设备请将其退出。',
  ],
  thisPhone: ['This phone', '本机'],
  signedInAt: ['Signed in {{time}}', '登录于 {{time}}'],
  unproved: [
    'Not verified with your wallet. Can move funds from {{time}}.',
    '未通过钱包验证，{{time}} 起可动用资产。',
  ],
  endSession: ['Sign out {{device}}', '退出 {{device}}'],
  endSessionText: [
    '{{device}} loses access to your account at once. If it was not you, secure your mailbox too.',
    '{{device}} 将立即无法访问你的账户。如果不是你本人登录，请同时保护好你的邮箱。',
  ],

  waitingNotice: [
    'This sign-in cannot move custodial funds until {{time}}.',
    '本次登录在 {{time}} 之前无法动用托管资产。',
  ],
  otherWaitingNotice: [
    '{{device}} signed in without your wallet. Not you?',
    '{{device}} 未经钱包验证登录了你的账户。不是你本人？',
  ],
  mismatchNotice: [
    'The wallet that opens your chats is not on this phone.',
    '本机没有用于解密聊天的钱包。',
  ],
  details: ['Details', '详情'],
  identityTitle: ['Your first wallet', '你的首个钱包'],
  identityLead: [
    'The wallet that you first signed in with proves that the account is yours, and opens your chats.',
    '首次登录时使用的钱包用于证明账户归你所有，并解密你的聊天。',
  ],
  identityHeld: [
    'It is on this phone, and this sign-in is verified.',
    '该钱包已在本机，本次登录已通过验证。',
  ],
  identityWaiting: [
    'Import it to end the safety wait now. Without it you can look, but move no custodial funds until {{time}}.',
    '导入该钱包即可立即结束安全等待。否则在 {{time}} 之前只能查看，无法动用托管资产。',
  ],
  identityMissing: [
    'It is not on this phone. Import it, or if it is lost, use the wallet that is here instead.',
    '该钱包不在本机。请导入它；如已丢失，可改用本机的钱包。',
  ],
  importFirst: ['Import that wallet', '导入该钱包'],
  replaceIdentity: ['Use this wallet instead', '改用本机钱包'],
  replaceWarning: [
    'If you use this wallet instead, earlier messages stay unreadable and your contacts are told that your key changed.',
    '改用本机钱包后，之前的消息将无法读取，联系人会收到密钥变更提示。',
  ],
});
