import { estimateTextWidth } from '@/theme/text-width';
import { textSizes } from '@/theme/typography';
import { Field, type FieldProps } from './fields';

const SIZES = ['title', 'heading', 'button'] as const;
/** What a 320-wide screen leaves beside a unit or a Max button. */
const INPUT_WIDTH = 186;

/** A form's main amount. Its text shrinks as it gets longer, so that no digit is clipped. */
export function AmountField(props: FieldProps & { value: string }) {
  const size = SIZES.find(
    (name) => estimateTextWidth(props.value, textSizes[name].fontSize) <= INPUT_WIDTH,
  );
  return <Field size={size} inputMode="decimal" placeholder="0" maxLength={30} {...props} />;
}
