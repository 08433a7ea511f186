import type { ChainHoldings } from '@sycee/domain/api/custody-console';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { ChainLogo } from '@/components/CoinLogo';
import { CopyCard } from '@/components/CopyCard';
import { Badge, Notice } from '@/components/Notice';
import { QrCode } from '@/components/QrCode';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { groupAddress } from '@/core/format/addresses';
import { formatAmount } from '@/core/format/numbers';
import { useChainName } from '@/core/wallet/use-chains';
import { custodyWords } from '@/locales/custody-console';
import { useWords } from '@/locales/use-words';

const TONES = { silent: 'warn', covered: 'up', short: 'down' } as const;

export function ChainCard({ holdings, symbol }: { holdings: ChainHoldings; symbol: string }) {
  const { hotAddress, coldAddress, booked, held, missing, stalled } = holdings;
  const t = useWords(custodyWords);
  const chain = useChainName()(holdings.chain);
  const [funding, setFunding] = useState(false);
  const money = (amount: string) => `${formatAmount(amount)} ${symbol}`;
  const coverage = missing === '0' ? 'covered' : 'short';
  const state = held ? coverage : 'silent';
  return (
    <Card role="group" aria-label={chain}>
      <View className="flex-row items-center gap-2.5">
        <ChainLogo chain={holdings.chain} size={28} />
        <Text weight="semibold" numberOfLines={1} className="flex-1">
          {chain}
        </Text>
        <Badge tone={TONES[state]} label={t(state)} />
      </View>
      <Detail label={t('booked')} value={money(booked)} />
      {held && (
        <>
          <Detail label={t('hot')} value={money(held.hot)} />
          <Detail label={t('unswept')} value={money(held.unswept)} />
          <Detail
            label={t('cold')}
            value={coldAddress || held.cold !== '0' ? money(held.cold) : t('noCold')}
          />
        </>
      )}
      {state === 'short' && <Detail label={t('missing')} value={money(missing)} tone="down" />}
      {stalled.map(({ cause, count, amount }) => (
        <Notice key={cause} tone="warn">
          {t('stalled', { count, amount: money(amount) })} {t(`${cause}Stall`)}
        </Notice>
      ))}
      <Button small kind="secondary" label={t('fund')} onPress={() => setFunding(true)} />
      {funding && (
        <Sheet title={t('fund')} onClose={() => setFunding(false)}>
          <QrCode value={hotAddress} />
          <CopyCard
            label={t('reserveAddress', { chain })}
            value={hotAddress}
            shown={groupAddress(hotAddress)}
          />
          <Notice>{t('fundText', { chain })}</Notice>
        </Sheet>
      )}
    </Card>
  );
}
