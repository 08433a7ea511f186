import type { RefundReason } from '@sycee/domain/api/custody';
import type { IncidentKind } from '@sycee/domain/api/custody-console';
import type { Words } from '@sycee/domain/errors';
import type { Letter } from '../mail/queue-mail';

export interface WithdrawalFacts {
  /** With its symbol. */
  amount: string;
  chain: string;
  to: string;
}

export const withdrawalLetter = ({ amount, chain, to }: WithdrawalFacts): Letter => ({
  en: {
    subject: `Withdrawal of ${amount}`,
    text: `Your Sycee account asked to withdraw ${amount} on ${chain} to:\n\n${to}\n\nIf this was not you, open Sycee now. Cancel it in Activity if it has not been sent, then go to Profile, then Sessions, and end the sessions that you do not know.`,
  },
  zh: {
    subject: `提币 ${amount}`,
    text: `你的元宝账户申请通过 ${chain} 提币 ${amount} 至：\n\n${to}\n\n如非本人操作，请立即打开元宝：若尚未发出，可在交易记录中取消；然后在“我的”中进入“登录设备”，退出不认识的设备。`,
  },
});

const REFUND_CAUSES: Record<RefundReason, Words> = {
  cancelled: { en: 'You cancelled it.', zh: '你已取消该笔提币。' },
  rejected: { en: 'It was not approved in review.', zh: '该笔提币未通过审核。' },
  reverted: { en: 'The recipient or the token refused it.', zh: '收款地址或代币合约拒绝了转账。' },
  displaced: { en: 'The network did not carry it out.', zh: '网络未执行该笔交易。' },
  expired: { en: 'It expired before the network took it.', zh: '交易在被网络确认前已过期。' },
};

export const refundLetter = (
  { amount, chain, to }: WithdrawalFacts,
  reason: RefundReason,
): Letter => ({
  en: {
    subject: `${amount} is back in your account`,
    text: `Your withdrawal of ${amount} on ${chain} to ${to} was not made. ${REFUND_CAUSES[reason].en}\n\nThe amount and the fee are back in your custodial balance.`,
  },
  zh: {
    subject: `${amount} 已退回你的账户`,
    text: `你通过 ${chain} 向 ${to} 提币 ${amount} 未能完成。${REFUND_CAUSES[reason].zh}\n\n金额和手续费已退回你的托管余额。`,
  },
});

const INCIDENT_CAUSES: Record<IncidentKind, Words> = {
  restored: {
    en: 'The database was restored or moved, so it may lack payments that were made.',
    zh: '数据库已被恢复或迁移，可能缺少已发出的付款记录。',
  },
  unknown_spend: {
    en: 'A custody address made a transaction that the database does not know.',
    zh: '托管地址发出了一笔数据库中没有记录的交易。',
  },
  reorganised: {
    en: 'A chain undid a transaction that had been booked as final.',
    zh: '链上重组撤销了一笔已入账的交易。',
  },
  shortfall: { en: 'A chain holds less than the ledger says.', zh: '链上余额少于账本记录。' },
  unpaid_cost: {
    en: 'A transaction cost more than the reserve could pay.',
    zh: '一笔交易的费用超出了储备金余额。',
  },
};

/** A null symbol stands for every asset. */
export const incidentLetter = (kind: IncidentKind, symbol: string | null): Letter => ({
  en: {
    subject: `${symbol ?? 'All'} withdrawals are paused`,
    text: `${INCIDENT_CAUSES[kind].en}\n\nOpen the operator console and go to Incidents. Withdrawals resume when all of them are closed.`,
  },
  zh: {
    subject: symbol ? `${symbol} 提币已暂停` : '所有提币已暂停',
    text: `${INCIDENT_CAUSES[kind].zh}\n\n请打开运营控制台并进入“异常事件”。全部处理完毕后，提币将自动恢复。`,
  },
});
