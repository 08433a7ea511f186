import { defineErrors } from '../errors';

export const chatError = defineErrors({
  conversation_unknown: {
    status: 404,
    en: 'You are not in this conversation.',
    zh: '你不在此会话中。',
  },
  chat_with_self: { en: 'You cannot chat with yourself.', zh: '不能与自己聊天。' },
  chat_keys_missing: {
    status: 409,
    en: '{{name}} has not signed in on a phone yet, so cannot receive encrypted messages.',
    zh: '{{name}} 尚未在手机上登录，无法接收加密消息。',
  },
  chat_key_outdated: {
    status: 409,
    en: 'The members of this conversation changed. Try again.',
    zh: '会话成员已变更，请重试。',
  },
  chat_key_unaccepted: {
    status: 409,
    en: 'The safety number with {{name}} changed. Accept it first.',
    zh: '与 {{name}} 的安全码已变更，请先确认。',
  },
  chat_key_foreign: {
    status: 409,
    en: 'Your chat key belongs to another first wallet. Import that wallet, or replace the key under Security.',
    zh: '你的聊天密钥属于另一个首个钱包。请导入该钱包，或在“安全”中更换密钥。',
  },
  chat_blocked: {
    status: 403,
    en: 'Messages cannot be sent in this conversation.',
    zh: '此会话无法发送消息。',
  },
  message_id_taken: {
    status: 409,
    en: 'A different message was already sent under this id.',
    zh: '该消息编号已被另一条消息使用。',
  },
  attachment_missing: {
    status: 404,
    en: 'The attachment could not be found.',
    zh: '未找到附件。',
  },
  attachment_altered: {
    en: 'The attachment is not what its sender signed, so it was not opened.',
    zh: '附件与发送者的签名不符，未予打开。',
  },
  attachment_quota: {
    status: 403,
    en: 'You can send {{megabytes}} MB of attachments a day. Try again later.',
    zh: '每天最多可发送 {{megabytes}} MB 附件，请稍后再试。',
  },
  group_only: { en: 'Only a group can do this.', zh: '仅群聊支持此操作。' },
  direct_only: { en: 'Only a one-to-one chat can do this.', zh: '仅单聊支持此操作。' },
  group_owner_only: {
    status: 403,
    en: 'Only the group’s owner can do this.',
    zh: '仅群主可执行此操作。',
  },
  group_full: {
    status: 409,
    en: 'A group holds at most {{max}} members.',
    zh: '每个群最多 {{max}} 名成员。',
  },
  group_member_refuses: {
    status: 403,
    en: 'You cannot add {{name}} to a group.',
    zh: '你无法将 {{name}} 加入群聊。',
  },
  certification_asked: {
    status: 409,
    en: 'This group is already certified or waiting for review.',
    zh: '该群已认证或正在审核中。',
  },
  chat_money_refused: {
    status: 403,
    en: 'Money cannot be sent in an order chat.',
    zh: '订单聊天中不能转账或发红包。',
  },
  chat_recipient_absent: {
    status: 409,
    en: 'The recipient is not in this conversation.',
    zh: '收款人不在此会话中。',
  },
  chat_payment_sent: {
    status: 409,
    en: 'This payment already went through with other details. Check the conversation.',
    zh: '该笔付款已按其他金额完成，请查看会话。',
  },
  packet_too_small: {
    en: '{{count}} shares need at least {{minimum}} {{symbol}}.',
    zh: '{{count}} 个红包至少需要 {{minimum}} {{symbol}}。',
  },
  packet_count_invalid: {
    en: 'Choose from 1 to {{max}} shares.',
    zh: '红包个数须在 1 到 {{max}} 之间。',
  },
  packet_one_share: {
    en: 'A red packet for one person has one share.',
    zh: '单聊红包只能有一份。',
  },
  packet_claimed: {
    status: 409,
    en: 'You already opened this red packet.',
    zh: '你已经领过这个红包了。',
  },
  packet_empty: { status: 409, en: 'All shares have been taken.', zh: '红包已被领完。' },
  packet_expired: {
    status: 409,
    en: 'This red packet has expired.',
    zh: '红包已过期。',
  },
  packet_unavailable: {
    status: 409,
    en: 'This red packet cannot be opened right now. Try again later.',
    zh: '这个红包暂时无法领取，请稍后再试。',
  },
  packet_own: {
    status: 403,
    en: 'This red packet is for the other person.',
    zh: '这个红包只能由对方领取。',
  },
  evidence_invalid: {
    en: 'One of the chosen messages could not be verified.',
    zh: '所选消息中有一条无法验证。',
  },
});
