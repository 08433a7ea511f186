import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/core/services-context';
import { useDates, useLanguage, useWords } from '@/locales/use-words';
import { useScheme } from '@/theme/ThemeProvider';
import { SelectField } from './fields';

/** The calendar day in the phone's time zone, as `DateField` takes it. */
export const dayOf = (when: Date | number) => format(when, 'yyyy-MM-dd');

interface DateFieldProps {
  label: string;
  /** Empty until a day is picked. The picker then opens at `max`. */
  value: string;
  placeholder?: string;
  min?: string;
  max: string;
  error?: unknown;
  onChange(day: string): void;
}

export function DateField({ value, min, max, onChange, ...field }: DateFieldProps) {
  const t = useWords();
  const dates = useDates();
  const { device } = useServices();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        value={value && dates.date(parseISO(value))}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <device.DatePicker
        open={open}
        value={value || max}
        min={min}
        max={max}
        language={useLanguage()}
        dark={useScheme() === 'dark'}
        labels={{ title: field.label, confirm: t('confirm'), cancel: t('cancel') }}
        onCancel={() => setOpen(false)}
        onPick={(day) => {
          setOpen(false);
          onChange(day);
        }}
      />
    </>
  );
}
