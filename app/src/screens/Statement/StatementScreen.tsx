import { getStatement } from '@sycee/domain/api/cashout';
import { useMutation } from '@tanstack/react-query';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Chips } from '@/components/choices';
import { DateField, dayOf } from '@/components/DateField';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { useServices } from '@/core/services-context';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';

function usualRanges(now: number) {
  const upTo = (last: Date | number, startOf: (when: Date | number) => Date) => ({
    from: dayOf(startOf(last)),
    to: dayOf(last),
  });
  return {
    thisMonth: upTo(now, startOfMonth),
    lastMonth: upTo(subDays(startOfMonth(now), 1), startOfMonth),
    lastYear: upTo(subDays(startOfYear(now), 1), startOfYear),
  };
}
const RANGE_NAMES = ['thisMonth', 'lastMonth', 'lastYear'] as const;

export function StatementScreen() {
  const t = useWords(cashOutWords);
  const { api, device } = useServices();
  const usual = usualRanges(api.serverNow());
  const today = usual.thisMonth.to;
  const [{ from, to }, setRange] = useState(usual.thisMonth);
  const exporting = useMutation({
    async mutationFn() {
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      const bytes = await api.call(getStatement, { query: { from, to, timeZone } });
      await device.share.file({ name: `sycee-${from}-${to}.csv`, type: 'text/csv', bytes });
    },
  });

  return (
    <Screen
      title={t('statement')}
      footer={
        <Button
          label={t('export')}
          needsConnection
          busy={exporting.isPending}
          onPress={exporting.mutate}
        />
      }
    >
      <EmptyState icon={FileText} text={t('statementLead')} />
      <ErrorNotice error={exporting.error} />
      <Chips
        options={RANGE_NAMES.map((value) => ({ value, label: t(value) }))}
        value={RANGE_NAMES.find((name) => usual[name].from === from && usual[name].to === to)}
        onChange={(name) => setRange(usual[name])}
      />
      <DateField
        label={t('firstDay')}
        value={from}
        max={today}
        onChange={(day) => setRange(day > to ? { from: day, to: day } : { from: day, to })}
      />
      <DateField
        label={t('lastDay')}
        value={to}
        max={today}
        onChange={(day) => setRange(day < from ? { from: day, to: day } : { from, to: day })}
      />
    </Screen>
  );
}
