import type { ContentOf } from '@sycee/domain/chat/content';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { ErrorState } from '@/components/states';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { formatCountdown } from '@/core/format/dates';
import { useServices } from '@/core/services-context';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';
import { useColors } from '@/theme/ThemeProvider';
import { type ReadFile, useAttachment } from '../hooks/use-attachment';
import { ZoomablePhoto } from './ZoomablePhoto';

const MEGABYTE = 1024 * 1024;
const LARGEST_FETCHED_UNASKED = 4 * MEGABYTE;
const FRAME_WIDTH = 220;
const FRAME = '-mx-2 items-center justify-center overflow-hidden rounded-xl bg-black';

function frameOf({ width, height }: { width: number; height: number }) {
  const tallness = Math.min(1.3, Math.max(0.55, height / width || 0));
  return { width: FRAME_WIDTH, height: Math.round(FRAME_WIDTH * tallness) };
}

function Overlay({ icon }: { icon: LucideIcon }) {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-full border border-white/60 bg-black/50">
      <Icon of={icon} tone="white" size={22} />
    </View>
  );
}

interface ViewerProps {
  title: string;
  attachment: ReturnType<typeof useAttachment>;
  problem?: string;
  children(uri: string): ReactNode;
  onClose(): void;
}

function Viewer({
  title,
  attachment: { uri, error, load, toFile },
  problem,
  children,
  onClose,
}: ViewerProps) {
  const t = useWords();
  const { white } = useColors();
  const { device } = useServices();
  const sharing = useMutation({ mutationFn: async () => device.share.file(await toFile()) });
  const footer = (
    <>
      <ErrorNotice error={problem ?? sharing.error} />
      <Button
        kind="secondary"
        icon={Share}
        label={t('share')}
        disabled={!uri}
        onPress={sharing.mutate}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} scroll={false} footer={footer}>
      {error ? (
        <ErrorState error={error} onRetry={load} />
      ) : (
        <View className="mb-2 flex-1 justify-center overflow-hidden bg-black">
          {uri ? (
            children(uri)
          ) : (
            <ActivityIndicator size="large" color={white} aria-label={t('loading')} />
          )}
        </View>
      )}
    </Sheet>
  );
}

export function PhotoBody({
  content,
  readFile,
}: {
  content: ContentOf<'image'>;
  readFile: ReadFile;
}) {
  const t = useWords(chatWords);
  const [viewing, setViewing] = useState(false);
  const attachment = useAttachment(content, readFile, content.size <= LARGEST_FETCHED_UNASKED);
  const { uri, loading } = attachment;
  const shown = uri ?? (content.preview && `data:image/jpeg;base64,${content.preview}`);
  function open(): void {
    attachment.load();
    setViewing(true);
  }
  return (
    <>
      <Tap aria-label={t('openImage')} onPress={open} className={FRAME} style={frameOf(content)}>
        {shown ? (
          <Image
            source={{ uri: shown }}
            blurRadius={uri ? 0 : 4}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        {!uri && !loading && <Overlay icon={Download} />}
        {/* A picture of a payment card must not pass for one. */}
        <View className="absolute top-1.5 right-1.5 rounded-full bg-black/50 p-1.5">
          <Icon of={ImageIcon} tone="white" size={14} />
        </View>
      </Tap>
      {viewing && (
        <Viewer title={t('image')} attachment={attachment} onClose={() => setViewing(false)}>
          {(source) => <ZoomablePhoto uri={source} label={t('image')} />}
        </Viewer>
      )}
    </>
  );
}

export function VideoBody({
  content,
  readFile,
}: {
  content: ContentOf<'video'>;
  readFile: ReadFile;
}) {
  const t = useWords(chatWords);
  const { VideoView } = useServices().device.media;
  const [viewing, setViewing] = useState<{ problem?: string }>();
  const attachment = useAttachment(content, readFile, false);
  const size = `${Math.max(0.1, content.size / MEGABYTE).toFixed(1)} MB`;
  const caption =
    content.durationMs > 0 ? `${formatCountdown(content.durationMs)} · ${size}` : size;
  function open(): void {
    attachment.load();
    setViewing({});
  }
  return (
    <>
      <Tap
        aria-label={`${t('openVideo')}, ${caption}`}
        onPress={open}
        className={FRAME}
        style={frameOf(content)}
      >
        <Overlay icon={Play} />
        <Text size="caption" tone="white" className="absolute bottom-2 left-3">
          {caption}
        </Text>
      </Tap>
      {viewing && (
        <Viewer
          title={t('video')}
          attachment={attachment}
          problem={viewing.problem}
          onClose={() => setViewing(undefined)}
        >
          {(uri) => (
            <VideoView uri={uri} onError={() => setViewing({ problem: t('videoUnplayable') })} />
          )}
        </Viewer>
      )}
    </>
  );
}
