import { View } from 'react-native';
import { Card, Detail } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ChainPicker } from '@/components/wallet/ChainPicker';
import type { Position } from '@/core/wallet/positions';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import type { Send } from '../hooks/use-send';
import { AmountEntry } from './AmountEntry';
import { FeeDetail, FromDetail } from './OfferDetails';
import { RecipientField } from './RecipientField';

export function SendForm({ send, position }: { send: Send; position: Position }) {
  const t = useWords(sendWords);
  const { draft, intent } = send;
  const chain = intent.publicId ? undefined : intent.rail?.chain;
  const hasChoice = position.rails.length > 1;
  return (
    <>
      {draft.switchedTo ? <Notice>{t('switched', { chain: draft.switchedTo })}</Notice> : null}
      <RecipientField send={send} />
      {chain && hasChoice && (
        <View className="flex-row items-center justify-between">
          <Text size="label" weight="medium" tone="muted">
            {t('chain')}
          </Text>
          <ChainPicker
            chains={position.rails.map((rail) => rail.chain)}
            value={chain.key}
            onChange={(chainKey) => send.change({ chainKey, switchedTo: undefined })}
          />
        </View>
      )}
      <AmountEntry send={send} position={position} />
      <Card>
        <FromDetail side={draft.side} />
        {chain && !hasChoice && <Detail label={t('chain')} value={chain.name} />}
        <FeeDetail
          fee={
            intent.publicId
              ? { amount: '0', symbol: position.symbol, asset: position.tokenId }
              : send.offer?.fee
          }
        />
      </Card>
    </>
  );
}
