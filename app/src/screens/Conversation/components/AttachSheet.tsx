import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Camera from 'lucide-react-native/icons/camera';
import Gift from 'lucide-react-native/icons/gift';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { View } from 'react-native';
import { CARD } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { composeLocation, composePhoto, composeVideo } from '@/core/chat/compose';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { Tone } from '@/theme/palette';
import type { Compose } from '../hooks/use-composer';

function Tile({
  icon,
  label,
  tone,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  onPress(): void;
}) {
  return (
    <View className="w-1/3 p-1">
      <Tap
        onPress={onPress}
        className={`${CARD} min-h-28 grow items-center justify-center gap-2 px-1 py-3`}
      >
        <IconDisc of={icon} tone={tone} size={48} />
        <Text size="label" weight="medium" center>
          {label}
        </Text>
      </Tap>
    </View>
  );
}

interface AttachSheetProps {
  id: string;
  carriesMoney: boolean;
  onCompose(compose: Compose): void;
  onClose(): void;
}

export function AttachSheet({ id, carriesMoney, onCompose, onClose }: AttachSheetProps) {
  const t = useWords(chatWords);
  const { go } = useNavigator();
  const [locating, setLocating] = useState(false);
  const pick = (compose: Compose) => () => {
    onClose();
    onCompose(compose);
  };
  const pay = (kind: 'transfer' | 'redpacket') => () => {
    onClose();
    go('ChatPayment', { id, kind });
  };

  if (locating) {
    return (
      <ConfirmSheet
        title={t('location')}
        text={t('shareLocationText')}
        confirmLabel={t('shareLocation')}
        onConfirm={() => onCompose(composeLocation)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet short title={t('attach')} onClose={onClose}>
      <View className="-m-1 flex-row flex-wrap">
        <Tile
          icon={ImageIcon}
          label={t('image')}
          onPress={pick((device) => composePhoto(device, 'library'))}
        />
        <Tile
          icon={Camera}
          label={t('camera')}
          onPress={pick((device) => composePhoto(device, 'camera'))}
        />
        <Tile icon={Video} label={t('video')} onPress={pick(composeVideo)} />
        <Tile icon={MapPin} label={t('location')} onPress={() => setLocating(true)} />
        {carriesMoney && (
          <Tile icon={ArrowLeftRight} label={t('transfer')} onPress={pay('transfer')} />
        )}
        {carriesMoney && (
          <Tile icon={Gift} tone="down" label={t('redpacket')} onPress={pay('redpacket')} />
        )}
      </View>
    </Sheet>
  );
}
