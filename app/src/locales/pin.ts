import { defineWords } from './words';

export const pinWords = defineWords('pin', {
  pin: ['PIN', 'PIN 码'],
  enterPin: ['Enter your PIN', '请输入 PIN 码'],
  deleteDigit: ['Delete', '删除'],
  useBiometrics: ['Use biometrics', '使用生物识别'],
  usePin: ['Use PIN', '使用 PIN 码'],
  turnOnBiometrics: ['Turn on biometrics', '开启生物识别'],
  lockedOut: [
    'Too many wrong PINs. Try again in {{time}}.',
    'PIN 码错误次数过多，请在 {{time}} 后重试。',
  ],
  choosePin: ['Choose a PIN', '设置 PIN 码'],
  choosePinHint: ['It unlocks Sycee and confirms payments.', '6 位数字，用于解锁元宝和确认付款。'],
  repeatPin: ['Repeat your PIN', '再次输入 PIN 码'],
  repeatPinHint: ['Enter the same six digits again.', '请再次输入相同的 6 位数字。'],
  easyPin: ['This PIN is easy to guess.', '这个 PIN 码很容易被猜到。'],
  startAgain: ['Choose another PIN', '重新设置 PIN 码'],
  pinsDiffer: ['The PINs did not match. Choose one again.', '两次输入不一致，请重新设置。'],
});
