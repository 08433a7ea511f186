import { listNetworks } from '@sycee/domain/api/custody';
import {
  getAssetHoldings,
  listAssetBooks,
  setAssetLimits,
  setAssetPaused,
} from '@sycee/domain/api/custody-console';
import type { ReplyOf } from '@sycee/domain/api/endpoint';
import { getAssets } from '@sycee/domain/api/ledger';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CoinLogo } from '@/components/CoinLogo';
import { DecisionSheet } from '@/components/console/DecisionSheet';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { useAction } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { consoleWords } from '@/locales/console';
import { custodyWords } from '@/locales/custody-console';
import { useWords } from '@/locales/use-words';
import { LimitsSheet } from './LimitsSheet';

export function AssetActions({ asset }: { asset: ReplyOf<typeof getAssetHoldings> }) {
  const { id, symbol, name, paused, limits } = asset;
  const params = { id };
  const t = useWords(custodyWords);
  const noteHint = useWords(consoleWords)('noteForLog');
  const { api } = useServices();
  const saving = useAction(setAssetLimits, [getAssetHoldings, listNetworks]);
  const [sheet, setSheet] = useState<'limits' | 'pause' | 'resume'>();
  const close = () => setSheet(undefined);
  const offered = paused ? 'resume' : 'pause';
  const fieldOf = (limit: keyof typeof limits) => ({
    name: limit,
    label: t(limit),
    value: limits[limit] ?? '',
  });
  return (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        kind="secondary"
        label={t('limits')}
        onPress={() => setSheet('limits')}
      />
      <Button
        className="flex-1"
        kind={paused ? 'primary' : 'danger'}
        label={t(offered)}
        needsConnection
        onPress={() => setSheet(offered)}
      />
      {sheet === 'limits' && (
        <LimitsSheet
          unit={asset}
          fields={[
            fieldOf('minDeposit'),
            { ...fieldOf('hotCap'), hint: t('hotCapHint'), optional: true },
            { ...fieldOf('flatFee'), hint: t('flatFeeHint') },
          ]}
          onSave={(typed) =>
            saving.mutateAsync({ params, body: { ...typed, hotCap: typed.hotCap.trim() || null } })
          }
          onClose={close}
        />
      )}
      {sheet && sheet !== 'limits' && (
        <DecisionSheet
          title={t(sheet)}
          approve={sheet === 'resume' && { label: t(sheet) }}
          reject={sheet === 'pause' && { label: t(sheet) }}
          noteHint={noteHint}
          onDecide={({ note }) =>
            api.call(setAssetPaused, { params, body: { paused: sheet === 'pause', note } })
          }
          refreshes={[getAssetHoldings, listAssetBooks, getAssets, listNetworks]}
          onClose={close}
        >
          <Hero picture={<CoinLogo asset={id} symbol={symbol} />} figure={symbol} caption={name} />
          <Notice tone="warn">{t(`${sheet}Text`)}</Notice>
        </DecisionSheet>
      )}
    </View>
  );
}
