import { defineWords } from './words';

export const signInWords = defineWords('sign-in', {
  signInTitle: ['Sign in', '登录'],
  signInLead: [
    'We email you a code. A new address opens a new account.',
    '用验证码登录，新邮箱自动开户。',
  ],
  email: ['Email', '邮箱'],
  emailInvalid: [
    'Enter an email address, like name@example.com.',
    '请输入邮箱地址，例如 name@example.com。',
  ],
  sendCode: ['Send code', '发送验证码'],
  codeTitle: ['Check your email', '请查收邮件'],
  codeLead: ['Enter the six-digit code sent to\n{{email}}', '6 位验证码已发送至\n{{email}}'],
  code: ['Code', '验证码'],
  resend: ['Send a new code', '重新发送验证码'],
  resendIn: ['Send a new code in {{time}}', '{{time}} 后可重新发送'],
  resent: ['A new code is on its way', '新的验证码已发送'],
  changeEmailTitle: ['Change email', '更改邮箱'],
  changeEmailLead: [
    'Enter the address to use instead of\n{{email}}',
    '请输入新邮箱。当前邮箱为\n{{email}}',
  ],
  changeEmailSummary: ['Change your email to {{email}}', '将邮箱更改为 {{email}}'],
  emailChanged: ['Email changed', '邮箱已更改'],
});
