import { defineErrors } from '../errors';

export const requestError = defineErrors({
  invalid_request: { en: 'The request is not valid: {{reason}}', zh: '请求无效：{{reason}}' },
  unauthorized: { status: 401, en: 'Sign in to continue.', zh: '请登录后继续。' },
  forbidden: { status: 403, en: 'You are not allowed to do this.', zh: '你无权执行此操作。' },
  session_waiting: {
    status: 403,
    en: 'This sign-in has not proved your first wallet, so it cannot do this until its safety wait ends.',
    zh: '本次登录尚未通过首个钱包的验证，安全等待期结束前无法执行此操作。',
  },
  account_frozen: {
    status: 403,
    en: 'Your custodial account is frozen. Self-custody wallets still work.',
    zh: '你的托管账户已被冻结，自托管钱包仍可使用。',
  },
  not_found: { status: 404, en: 'This could not be found.', zh: '未找到相关内容。' },
  idempotency_key_reused: {
    status: 409,
    en: 'This idempotency key was already used for a different request.',
    zh: '该幂等键已用于另一个请求。',
  },
  too_large: { status: 413, en: 'This is too large to send.', zh: '内容过大，无法发送。' },
  rate_limited: {
    status: 429,
    en: 'Too many tries. Try again in {{seconds}} seconds.',
    zh: '操作过于频繁，请 {{seconds}} 秒后再试。',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    zh: '服务器出现问题，请重试。',
  },
  no_connection: { status: 503, en: 'No connection', zh: '无网络连接' },
});
