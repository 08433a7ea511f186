import { defineWords } from './words';

export const peopleWords = defineWords('chat-people', {
  syceeId: ['Sycee ID', '元宝 ID'],
  idOrName: ['Sycee ID or name', '元宝 ID 或名称'],
  notAUserCode: ['This QR code is not a Sycee ID.', '这不是元宝 ID 的二维码。'],
  noContacts: [
    'Type a ten-digit Sycee ID or scan its QR code. Everyone finds theirs in Profile.',
    '请输入十位元宝 ID 或扫描二维码，每个人都可在“我的”中找到自己的 ID。',
  ],
  alreadyMember: ['{{name}} is already in this group.', '{{name}} 已在群中。'],
  groupName: ['Group name', '群名称'],
  groupNameInvalid: [
    'Give the group a name of up to 40 characters.',
    '请输入群名称，最多 40 个字。',
  ],
  createGroup: ['Create group', '创建群聊'],
  addMembers: ['Add members', '添加成员'],
  add: ['Add', '添加'],
  chosen: ['{{count}} selected', '已选 {{count}} 人'],

  saveContact: ['Save to contacts', '保存到联系人'],
  mute: ['Mute', '消息免打扰'],
  muteHint: ['No badge on the tab', '不计入底部标签的未读数'],
  block: ['Block', '屏蔽'],
  blockHint: ['No messages or group invitations', '不再收发消息和群邀请'],
  rename: ['Rename group', '修改群名'],
  renameEndsCertification: [
    'Certification is for one name. A new name needs a new review.',
    '认证仅针对当前群名，改名后需重新审核。',
  ],
  leave: ['Leave group', '退出群聊'],
  leaveText: [
    'You will no longer see this group or its messages.',
    '退出后你将看不到此群及其消息。',
  ],
  leaveAsOwnerText: [
    'You will no longer see this group or its messages, and its longest-standing member becomes the owner.',
    '退出后你将看不到此群及其消息，入群最早的成员将成为群主。',
  ],
  owner: ['Owner', '群主'],
  writeTo: ['Send a message', '发消息'],
  remove: ['Remove from group', '移出群聊'],
  removeText: [
    '{{name}} will not be able to read anything sent from now on.',
    '{{name}} 将无法查看此后发送的任何消息。',
  ],

  safetyNumber: ['Safety number', '安全码'],
  safetyText: [
    'Compare this with the number on {{name}}’s phone, in person or on a call. If they match, nobody is posing as either of you.',
    '请当面或通过电话与 {{name}} 手机上的安全码核对。若完全一致，则无人能从中窃听。',
  ],
  safetyChanged: [
    'This number changed. {{name}} may have a new wallet, or someone else may be using their account.',
    '安全码已变更。{{name}} 可能更换了钱包，也可能有他人在使用其账户。',
  ],
  acceptKey: ['Accept the new number', '确认新的安全码'],
  compared: ['The numbers match', '已核对，完全一致'],
  verified: ['Verified', '已核对'],
  changed: ['Changed', '已变更'],

  certification: ['Certification', '官方认证'],
  askCertification: ['Ask for certification', '申请官方认证'],
  certificationText: [
    'An operator checks who runs this group. They see the name, the owner and what you write here, never the messages.',
    '运营人员将核实此群是否由群名所示的主体运营。他们只能看到群名、群主和你在此填写的内容，看不到任何消息。',
  ],
  statement: ['Who runs this group, and what is it for?', '此群由谁运营？用途是什么？'],
  statementInvalid: ['Write a few words for the operator.', '请填写简要说明。'],
  submit: ['Send for review', '提交审核'],
  pending: ['In review', '审核中'],
  approved: ['Certified', '已认证'],
  rejected: ['Rejected: {{note}}', '未通过：{{note}}'],
  revoked: ['Revoked: {{note}}', '已撤销：{{note}}'],
  queue: ['Group certification', '群认证'],
  queueEmpty: ['No group is waiting for review.', '没有待审核的群。'],
  noneCertified: ['No group is certified yet.', '还没有已认证的群。'],
  revoke: ['Revoke', '撤销认证'],
  asked: ['Requested', '申请时间'],
  ownerReadsNote: [
    'The group’s owner reads this if you reject or revoke.',
    '驳回或撤销时，群主会看到此备注。',
  ],
});
