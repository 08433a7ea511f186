import type { Letter } from '../mail/queue-mail';

export const approvedLetter: Letter = {
  en: {
    subject: 'Your identity is verified',
    text: 'You can now cash out to your bank and trade on OTC in Sycee.',
  },
  zh: { subject: '身份认证已通过', text: '你现在可以在元宝提现到银行账户，并进行场外交易。' },
};

export const rejectedLetter = (reason: string): Letter => ({
  en: {
    subject: 'We could not verify your identity',
    text: `The reason: ${reason}\n\nOpen Sycee and go to Profile, then Identity verification, to submit it again.`,
  },
  zh: {
    subject: '身份认证未通过',
    text: `原因：${reason}\n\n请打开元宝，在“我的”中进入“身份认证”重新提交。`,
  },
});
