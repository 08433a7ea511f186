import { HOUR, SECOND } from '@sycee/domain/time';
import { Segmented } from '@/components/choices';
import { FieldFrame } from '@/components/fields';
import { useDates } from '@/locales/use-words';

const HOURS = [1, 6, 24, 168];

interface ValidityProps {
  label: string;
  hours: number;
  onChange(hours: number): void;
}

export function Validity({ label, hours, onChange }: ValidityProps) {
  const { duration } = useDates();
  const options = HOURS.map((value) => ({ value, label: duration((value * HOUR) / SECOND) }));
  return (
    <FieldFrame label={label}>
      <Segmented options={options} value={hours} onChange={onChange} />
    </FieldFrame>
  );
}
