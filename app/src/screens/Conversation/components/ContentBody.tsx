import type { Content, ContentOf } from '@sycee/domain/chat/content';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Platform, View } from 'react-native';
import { InlineError } from '@/components/fields';
import { Icon, IconDisc } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useServices } from '@/core/services-context';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';
import type { ReadFile } from '../hooks/use-attachment';
import { PhotoBody, VideoBody } from './pictures';
import { VoiceBody } from './VoiceBody';

function LocationBody({ latitude, longitude, accuracyMeters }: ContentOf<'location'>) {
  const t = useWords(chatWords);
  const { device } = useServices();
  const point = [latitude.toFixed(5), longitude.toFixed(5)];
  const link = Platform.OS === 'ios' ? `maps:?q=${point}` : `geo:${point}?q=${point}`;
  const opening = useMutation({ mutationFn: () => device.openUrl(link) });
  return (
    <Tap role="link" onPress={() => opening.mutate()} className="flex-row items-center gap-3 py-1">
      <IconDisc of={MapPin} />
      <View className="shrink">
        <Text weight="semibold">{point.join(', ')}</Text>
        <Text size="label">{t('within', { meters: Math.round(accuracyMeters) })}</Text>
        <Text size="label" weight="medium" className="underline">
          {t('openMap')}
        </Text>
        <InlineError error={opening.error && t('noMapApp')} />
      </View>
    </Tap>
  );
}

function Unreadable() {
  return (
    <View className="flex-row items-center gap-2">
      <Icon of={KeyRound} size={16} />
      <Text size="label" className="shrink">
        {useWords(chatWords)('unreadable')}
      </Text>
    </View>
  );
}

export function ContentBody({
  content,
  readFile,
}: {
  content: Content | null;
  readFile: ReadFile;
}) {
  switch (content?.type) {
    case 'text':
      return <Text selectable>{content.text}</Text>;
    case 'image':
      return <PhotoBody content={content} readFile={readFile} />;
    case 'video':
      return <VideoBody content={content} readFile={readFile} />;
    case 'voice':
      return <VoiceBody content={content} readFile={readFile} />;
    case 'location':
      return <LocationBody {...content} />;
    default:
      return <Unreadable />;
  }
}
