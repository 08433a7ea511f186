import type { CashReserve } from '@sycee/domain/api/convert';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Detail, Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { SwitchRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { formatFiat } from '@/core/format/numbers';
import { convertConsoleWords } from '@/locales/convert-console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const FIGURES = ['owed', 'reserve', 'fees', 'bank'] as const;

export function ReserveCard({
  reserve,
  onSwitch,
}: {
  reserve: CashReserve;
  onSwitch(on: boolean): void;
}) {
  const t = useWords(convertConsoleWords);
  const { go } = useNavigator();
  const { fiat, enabled, priced } = reserve;
  return (
    <Section>
      <SwitchRow
        leading={<CoinLogo asset={fiat} symbol={fiat} size={36} />}
        title={fiat}
        subtitle={t(enabled ? 'on' : 'off')}
        on={enabled}
        onChange={onSwitch}
      />
      <View role="group" aria-label={fiat} className="gap-3 px-4 pt-1 pb-3">
        {!priced && (
          <Notice
            tone="warn"
            action={{ label: t('setRate'), onPress: () => go('ConsoleRate', { id: fiat }) }}
          >
            {t('unpriced')}
          </Notice>
        )}
        {enabled && reserve.reserve === '0' && (
          <Notice tone="warn">{t('emptyReserve', { fiat })}</Notice>
        )}
        {FIGURES.map((figure) => (
          <Detail key={figure} label={t(figure)} value={formatFiat(reserve[figure], fiat)} />
        ))}
        <Button
          small
          kind="secondary"
          label={t('record', { fiat })}
          onPress={() => go('RecordCash', { fiat })}
        />
      </View>
    </Section>
  );
}
