import { type Language, orRefusal, SyceeError } from '@sycee/domain/errors';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { z } from 'zod';

/** A form's text as a number of base units, refused in the words of the one amount parser. */
export const amountField = (decimals: number, language: Language) =>
  z.string().transform((text, check) => {
    const units = orRefusal(() => parseAmount(text, decimals));
    if (!(units instanceof SyceeError)) return Number(units);
    check.addIssue(units.messageIn(language));
    return z.NEVER;
  });
