import { getConversion } from '@sycee/domain/api/convert';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { IconDisc } from '@/components/Icon';
import { Badge } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { amountOf, dealLines } from '@/core/convert/describe-deal';
import { useServices } from '@/core/services-context';
import { convertWords } from '@/locales/convert';
import { useDates, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';

export function ReceiptScreen({ params }: ScreenProps<'ConversionReceipt'>) {
  const t = useWords(convertWords);
  const dates = useDates();
  const { device } = useServices();
  const { back, replace } = useNavigator();
  const source = useApi(getConversion, { params });
  const receipt = source.data;
  const lines = receipt
    ? [
        { label: t('youConverted'), value: amountOf(receipt, 'pay') },
        ...dealLines(receipt, t),
        { label: t('youGot'), value: amountOf(receipt, 'receive') },
        { label: t('reference'), value: receipt.reference },
        { label: t('date'), value: dates.dateTime(receipt.createdAt) },
      ]
    : [];
  const share = () =>
    device.share.text(
      [t('receiptHeading'), ...lines.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
    );

  const footer = (
    <View className="flex-row gap-3">
      {receipt?.side === 'sell' && (
        <Button
          kind="secondary"
          label={t('cashOut')}
          className="flex-1"
          onPress={() => replace('CashOut', { currency: receipt.fiat })}
        />
      )}
      <Button label={t('done')} className="flex-1" onPress={back} />
    </View>
  );
  return (
    <Screen
      title={t('receipt')}
      actions={receipt && <IconButton icon={Share} label={t('share')} onPress={share} />}
      footer={footer}
    >
      <Loaded from={source}>
        {(deal) => (
          <>
            <Hero picture={<IconDisc of={Check} size={72} />} figure={amountOf(deal, 'receive')}>
              <Badge label={t('converted')} tone="up" />
            </Hero>
            <Card>
              {lines.map((line) => (
                <Detail key={line.label} {...line} />
              ))}
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
