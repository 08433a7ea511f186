import { z } from 'zod';

export const languageSchema = z.enum(['en', 'zh']);
export type Language = z.infer<typeof languageSchema>;
export type Words = Record<Language, string>;

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  messageZh: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type Refusal = z.infer<typeof refusalSchema>;
export type ErrorDetails = Refusal['details'];

/** The one error that reaches users: a stable code, and its reason in both languages. */
export class SyceeError extends Error {
  override readonly name = 'SyceeError';
  readonly code: string;
  readonly details: ErrorDetails;
  readonly refusal: Refusal;
  readonly status: number;

  constructor(refusal: Refusal, status: number) {
    super(refusal.message);
    this.code = refusal.code;
    this.details = refusal.details;
    this.refusal = refusal;
    this.status = status;
  }

  messageIn(language: Language): string {
    return language === 'zh' ? this.refusal.messageZh : this.message;
  }
}

/** Declares a feature's error codes. `{{name}}` in a wording is filled from the details. */
export function defineErrors<Code extends string>(
  table: Record<Code, Words & { status?: number }>,
) {
  return (code: Code, details: ErrorDetails = {}): SyceeError => {
    const { en, zh, status = 400 } = table[code];
    const fill = (text: string) =>
      text.replace(/{{(\w+)}}/g, (_, name: string) => String(details[name] ?? ''));
    return new SyceeError({ code, message: fill(en), messageZh: fill(zh), details }, status);
  };
}

export function hasCode(error: unknown, ...codes: string[]): error is SyceeError {
  return error instanceof SyceeError && codes.includes(error.code);
}

/** Returns a refusal as a value. Any other error is a fault and is thrown on. */
export function orRefusal<Value>(attempt: () => Value): Value | SyceeError {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof SyceeError) return error;
    throw error;
  }
}
