import { type OrderBase, PAYMENT_TIMEOUT_MS, type Role } from '@sycee/domain/api/otc';
import { itemOf } from '@sycee/domain/money/item-asset';
import { withMinorUnits } from '@sycee/domain/money/minor-units';
import { hasLatePayment } from '@sycee/domain/otc/late-payment';
import { MINUTE } from '@sycee/domain/time';
import type { Letter } from '../mail/queue-mail';

type Translations = [en: string, zh: string];

const TIMEOUT_MINUTES = PAYMENT_TIMEOUT_MS / MINUTE;

function describeStatus(order: OrderBase, role: Role): Record<'subject' | 'text', Translations> {
  const { asset, rulingNote } = order;
  const crypto = itemOf(asset.id) ? asset.symbol : `${order.cryptoAmount} ${asset.symbol}`;
  const fiat = `${withMinorUnits(order.fiatAmount, order.fiat)} ${order.fiat}`;
  if (hasLatePayment(order)) {
    return {
      subject: ['has a late payment to check', '有一笔超时付款待核实'],
      text: [
        `The order timed out, but the buyer says they sent ${fiat}. This email is not proof of payment: check your own account. If the money arrived, open the order in Sycee and release ${crypto}, or send the money back.`,
        `订单已超时，但买家称已支付 ${fiat}。本邮件不是付款凭证，请先核实。如已到账，请在元宝中打开订单并放行 ${crypto}，或将款项退回买家。`,
      ],
    };
  }
  switch (order.status) {
    case 'escrowed':
      return {
        subject: ['was placed on your advert', '已下单'],
        text:
          role === 'buyer'
            ? [
                `${crypto} is in escrow for you. Pay ${fiat} and mark the order as paid in Sycee within ${TIMEOUT_MINUTES} minutes.`,
                `${crypto} 已进入担保。请在 ${TIMEOUT_MINUTES} 分钟内支付 ${fiat}，并在元宝中标记已付款。`,
              ]
            : [
                `Your ${crypto} is in escrow. The buyer has ${TIMEOUT_MINUTES} minutes to pay you ${fiat}.`,
                `你的 ${crypto} 已进入担保，买家须在 ${TIMEOUT_MINUTES} 分钟内向你支付 ${fiat}。`,
              ],
      };
    case 'paid':
      return {
        subject: ['is marked as paid', '已标记付款'],
        text: [
          `The buyer says they sent ${fiat}. This email is not proof of payment: check your own account, then release ${crypto} in Sycee.`,
          `买家称已支付 ${fiat}。本邮件不是付款凭证，请先核实到账，再在元宝中放行 ${crypto}。`,
        ],
      };
    case 'released':
      return {
        subject: ['is complete', '已完成'],
        text: [
          `The seller released your order for ${crypto} to your custodial account.`,
          `卖家已放行 ${crypto} 的订单，资产已转入你的托管账户。`,
        ],
      };
    case 'cancelled':
      return {
        subject: ['was cancelled', '已取消'],
        text:
          order.cancelReason === 'timeout'
            ? [
                `It was not marked as paid within ${TIMEOUT_MINUTES} minutes. ${crypto} went back to the seller, and no payment is due. A buyer who has already paid can report it on the order in Sycee.`,
                `订单未在 ${TIMEOUT_MINUTES} 分钟内标记付款，${crypto} 已退回卖家，无需再付款。买家如已付款，可在元宝的订单页面告知卖家。`,
              ]
            : [
                `The buyer cancelled. ${crypto} is back in your custodial account.`,
                `买家已取消订单，${crypto} 已退回你的托管账户。`,
              ],
      };
    case 'disputed':
      return {
        subject: ['was appealed', '被申诉'],
        text: [
          `${crypto} stays in escrow until an operator decides. Open the order in Sycee to add your own evidence.`,
          `在运营人员裁定前，${crypto} 将继续处于担保中。请在元宝中打开订单并提交你的证据。`,
        ],
      };
    case 'resolved':
      return {
        subject: ['was decided', '已裁定'],
        text:
          order.ruling === 'release'
            ? [
                `An operator released ${crypto} to the buyer.\n\nTheir note: ${rulingNote}`,
                `运营人员已将 ${crypto} 放行给买家。\n\n备注：${rulingNote}`,
              ]
            : [
                `An operator returned ${crypto} to the seller.\n\nTheir note: ${rulingNote}`,
                `运营人员已将 ${crypto} 退回卖家。\n\n备注：${rulingNote}`,
              ],
      };
  }
}

/** The email that tells the party in `role` about the order's current status. */
export function buildOrderEmail(order: OrderBase, role: Role): Letter {
  const { subject, text } = describeStatus(order, role);
  return {
    en: { subject: `OTC order ${order.reference} ${subject[0]}`, text: text[0] },
    zh: { subject: `场外订单 ${order.reference} ${subject[1]}`, text: text[1] },
  };
}
