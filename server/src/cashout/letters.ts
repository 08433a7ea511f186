import type { CashOut } from '@sycee/domain/api/cashout';
import { withMinorUnits } from '@sycee/domain/money/minor-units';
import type { Letter } from '../mail/queue-mail';

export const bankAccountAddedLetter = (account: string): Letter => ({
  en: {
    subject: 'A bank account was added to your Sycee account',
    text: `You can now cash out to ${account}.\n\nIf this was not you, open Sycee, remove it, and end the other sessions under Profile.`,
  },
  zh: {
    subject: '你的元宝账户添加了银行账户',
    text: `现在可以提现到 ${account}。\n\n如非本人操作，请打开元宝移除该账户，并在“我的”中退出其他设备。`,
  },
});

/** Undefined for the steps that need no mail. */
export function cashOutLetter(cashOut: CashOut): Letter | undefined {
  const { status, currency, to, reference, bankReference, reason } = cashOut;
  const money = (amount: string) => `${withMinorUnits(amount, currency)} ${currency}`;
  const [payout, amount] = [money(cashOut.payout), money(cashOut.amount)];
  if (status === 'requested') {
    return {
      en: {
        subject: `Cash-out of ${payout} requested`,
        text: `${payout} will go to ${to}, with the reference ${reference}. Until it is approved, you can cancel it in Sycee.`,
      },
      zh: {
        subject: `已申请提现 ${payout}`,
        text: `${payout} 将转入 ${to}，参考号 ${reference}。审核通过前可在元宝中取消。`,
      },
    };
  }
  if (status === 'paid') {
    return {
      en: {
        subject: `Cash-out of ${payout} paid`,
        text: `${payout} was paid to ${to}, with the reference ${reference}. The bank's own reference is ${bankReference}.`,
      },
      zh: {
        subject: `提现 ${payout} 已付款`,
        text: `${payout} 已转入 ${to}，参考号 ${reference}，银行流水号 ${bankReference}。`,
      },
    };
  }
  if (status === 'rejected' || status === 'returned') {
    return {
      en: {
        subject: `Cash-out ${reference} was not paid`,
        text: `The reason: ${reason}\n\nAll ${amount} is back in your Sycee cash balance.`,
      },
      zh: {
        subject: `提现 ${reference} 未成功`,
        text: `原因：${reason}\n\n${amount} 已全额退回你的元宝现金余额。`,
      },
    };
  }
}
