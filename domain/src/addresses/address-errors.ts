import { defineErrors } from '../errors';

export const addressError = defineErrors({
  address_empty: { en: 'Enter an address.', zh: '请输入地址。' },
  address_invalid: {
    en: 'This is not a valid {{chain}} address.',
    zh: '这不是有效的 {{chain}} 地址。',
  },
  address_unrecognised: {
    en: 'This is not an address or a payment request.',
    zh: '这不是地址或收款请求。',
  },
  address_checksum: {
    en: 'This address has a typing mistake. Copy it again.',
    zh: '该地址有输入错误，请重新复制。',
  },
  address_other_chain: {
    en: 'This address is for {{other}}, not {{chain}}.',
    zh: '这是 {{other}} 地址，不是 {{chain}} 地址。',
  },
  address_ambiguous: {
    en: 'An address that starts with 3 may be for Bitcoin, and Litecoin sent there can be lost. Ask for one that starts with M or ltc1.',
    zh: '以 3 开头的地址可能属于 Bitcoin，向其发送 Litecoin 可能丢失。请向对方索取以 M 或 ltc1 开头的地址。',
  },
  address_unsupported: {
    en: 'Sycee cannot send to this kind of {{chain}} address. Ask for another.',
    zh: '元宝无法向此类 {{chain}} 地址发送，请向对方索取其他地址。',
  },
  address_missing: {
    en: 'This account has no {{chain}} address.',
    zh: '该账户没有 {{chain}} 地址。',
  },
  payment_request_invalid: {
    en: 'This payment request is damaged. Ask for a new one.',
    zh: '该收款请求已损坏，请重新索取。',
  },
  payment_request_amount: {
    en: 'The amount in this payment request cannot be read.',
    zh: '无法读取该收款请求中的金额。',
  },
  payment_request_unsupported: {
    en: 'This request asks for more than a payment, which Sycee does not do.',
    zh: '该请求包含付款以外的操作，元宝不支持。',
  },
});
