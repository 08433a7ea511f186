import type { Words } from '@sycee/domain/errors';
import type { Letter } from '../mail/queue-mail';

export const codeLetter = (code: string, action: Words): Letter => ({
  en: {
    subject: `${code} is your Sycee code`,
    text: `Use ${code} to ${action.en}. It works once, for ten minutes.\n\nSycee never asks you for this code. If you did not ask for it, ignore this email.`,
  },
  zh: {
    subject: `${code} 是你的元宝验证码`,
    text: `验证码 ${code} 用于${action.zh}，十分钟内有效，仅可使用一次。\n\n元宝不会向你索要验证码。如非本人操作，请忽略本邮件。`,
  },
});

export const signInLetter = (deviceName: string, waitHours: number): Letter => ({
  en: {
    subject: 'New sign-in to your Sycee account',
    text: `A device that calls itself "${deviceName}" signed in to your account.\n\nUnless it holds your first wallet, it cannot move money for ${waitHours} hours. If this was not you, open Sycee, go to Profile, then Sessions, and end it. Then secure your mailbox.`,
  },
  zh: {
    subject: '你的元宝账户有新的登录',
    text: `名为“${deviceName}”的设备登录了你的账户。\n\n除非它持有你的首个钱包，否则 ${waitHours} 小时内无法动用资金。如非本人操作，请打开元宝，在“我的”中进入“登录设备”将其退出，并保护好你的邮箱。`,
  },
});

export const emailChangedLetter = (newEmail: string): Letter => ({
  en: {
    subject: 'Your Sycee email address was changed',
    text: `Your account now signs in with ${newEmail}. If this was not you, open Sycee, go to Profile, then Sessions, end the other sessions and change the address back.`,
  },
  zh: {
    subject: '你的元宝邮箱已更改',
    text: `你的账户现使用 ${newEmail} 登录。如非本人操作，请打开元宝，在“我的”中进入“登录设备”，退出其他设备并改回邮箱。`,
  },
});
