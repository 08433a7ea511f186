import {
  listAdverts,
  listOwnAdverts,
  type OwnAdvert,
  setAdvertStatus,
} from '@sycee/domain/api/otc';
import { itemOf } from '@sycee/domain/money/item-asset';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Badge, ErrorNotice, Notice } from '@/components/Notice';
import { AdvertSummary } from '@/components/otc/AdvertSummary';
import { Text } from '@/components/Text';
import { useAction } from '@/core/api/hooks';
import { getAdvertiserRole } from '@/core/otc/format';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const STATE_TONES = { active: 'up', paused: 'muted', uncovered: 'warn' } as const;

export function OwnAdvertCard({ advert, onDelete }: { advert: OwnAdvert; onDelete(): void }) {
  const t = useWords(otcWords);
  const { go } = useNavigator();
  const statusAction = useAction(setAdvertStatus, [listOwnAdverts, listAdverts]);
  const { id, asset, side, status, covered } = advert;
  const isNft = itemOf(asset.id) !== null;
  const isPaused = status === 'paused';
  const state = isPaused || covered ? status : 'uncovered';
  const toggleStatus = () =>
    statusAction.mutate({ params: { id }, body: { status: isPaused ? 'active' : 'paused' } });
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        {!isNft && <CoinLogo asset={asset.id} symbol={asset.symbol} size={28} />}
        <Text weight="semibold" numberOfLines={1} className="min-w-0 flex-1">
          {t(`${getAdvertiserRole(side)}Title`, { asset: asset.symbol })}
        </Text>
        <Badge label={t(state)} tone={STATE_TONES[state]} />
      </View>
      <AdvertSummary advert={advert} />
      {state === 'uncovered' && (
        <Notice tone="warn">{t(isNft ? 'uncoveredNftHint' : 'uncoveredHint')}</Notice>
      )}
      <ErrorNotice error={statusAction.error} />
      <View className="flex-row gap-2">
        <Button
          small
          kind="secondary"
          className="grow"
          label={t('edit')}
          onPress={() => go('OtcAdvertForm', { id })}
        />
        <Button
          small
          kind="secondary"
          className="shrink grow"
          label={t(isPaused ? 'resume' : 'pause')}
          needsConnection
          busy={statusAction.isPending}
          onPress={toggleStatus}
        />
        <IconButton icon={Trash} tone="down" label={t('deleteAdvert')} onPress={onDelete} />
      </View>
    </Card>
  );
}
