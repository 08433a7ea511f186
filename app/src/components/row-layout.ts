import { estimateTextWidth } from '@/theme/text-width';
import { textSizes } from '@/theme/typography';

export interface RowTexts {
  title: string;
  subtitle?: string;
  value?: string;
  /** Under the value. */
  note?: string;
}

/** `compact` sets the value one size smaller; `stacked` moves it under the title and subtitle. */
type RowLayout = 'regular' | 'compact' | 'stacked';

/** A title or subtitle may be truncated, but not to fewer characters than this. */
const MIN_VISIBLE_LENGTH = 9;
const LEADING_AMOUNT = /^\D{0,5}\d[\d,.]*/;

/** Includes the ellipsis that replaces whatever follows the amount. */
const getLeadingAmount = (text: string) => `${LEADING_AMOUNT.exec(text)?.[0] ?? ''} …`;

/** Returns the first layout in which no amount is truncated. `width` is what the texts can use. */
export function chooseRowLayout(texts: RowTexts, width: number): RowLayout {
  const { title, subtitle = '', value = '', note = '' } = texts;
  const { body, label } = textSizes;
  const startWidth = Math.max(
    estimateTextWidth(title.slice(0, MIN_VISIBLE_LENGTH), body.fontSize),
    estimateTextWidth(subtitle.slice(0, MIN_VISIBLE_LENGTH), label.fontSize),
    estimateTextWidth(getLeadingAmount(title), body.fontSize),
    estimateTextWidth(getLeadingAmount(subtitle), label.fontSize),
  );
  const endWidth = Math.max(0, width - startWidth);
  if (estimateTextWidth(note, label.fontSize) > endWidth) return 'stacked';
  if (estimateTextWidth(value, body.fontSize) <= endWidth) return 'regular';
  return estimateTextWidth(value, label.fontSize) <= endWidth ? 'compact' : 'stacked';
}
