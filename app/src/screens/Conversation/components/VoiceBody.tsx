import type { ContentOf } from '@sycee/domain/chat/content';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { InlineError } from '@/components/fields';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { formatCountdown } from '@/core/format/dates';
import { useServices } from '@/core/services-context';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';
import { useColors } from '@/theme/ThemeProvider';
import { type ReadFile, useAttachment } from '../hooks/use-attachment';

const BAR_PITCH = 5;
const HEIGHT = 26;

const barsOf = (levels: number[]) =>
  levels
    .map((level, bar) => {
      const length = 1 + level * (HEIGHT - 4);
      return `M${bar * BAR_PITCH + 2} ${(HEIGHT - length) / 2}v${length}`;
    })
    .join('');

function usePlayback(uri: string | undefined) {
  const { voice } = useServices().device;
  const [{ playing, error }, setState] = useState<{ playing: boolean; error?: unknown }>({
    playing: false,
  });
  const [positionMs, setPositionMs] = useState(0);
  useEffect(() => {
    if (!playing || !uri) return;
    const starting = voice.play(uri, {
      onProgress: setPositionMs,
      onEnd: () => setState({ playing: false }),
    });
    starting.catch((failure) => setState({ playing: false, error: failure }));
    return () => {
      setPositionMs(0);
      starting.then((player) => player.stop()).catch(() => {});
    };
  }, [voice, playing, uri]);
  return {
    playing,
    positionMs,
    error,
    setPlaying: (wanted: boolean) => setState({ playing: wanted }),
  };
}

export function VoiceBody({
  content,
  readFile,
}: {
  content: ContentOf<'voice'>;
  readFile: ReadFile;
}) {
  const t = useWords(chatWords);
  const { accent, muted } = useColors();
  const { waveform, durationMs } = content;
  const attachment = useAttachment(content, readFile, false);
  const { positionMs, setPlaying, ...playback } = usePlayback(attachment.uri);
  const playing = playback.playing && !attachment.error;
  const timeLeft = formatCountdown(durationMs - positionMs);
  const heard = waveform.slice(0, Math.ceil((positionMs / (durationMs || 1)) * waveform.length));

  function toggle(): void {
    attachment.load();
    setPlaying(!playing);
  }
  return (
    <>
      <Tap
        aria-label={`${t(playing ? 'stopPlaying' : 'play')}, ${timeLeft}`}
        onPress={toggle}
        className="min-h-11 flex-row items-center gap-2"
      >
        {attachment.loading ? (
          <ActivityIndicator aria-hidden color={accent} />
        ) : (
          <Icon of={playing ? Square : Play} tone="accent" />
        )}
        <View aria-hidden>
          <Svg width={waveform.length * BAR_PITCH} height={HEIGHT}>
            <Path d={barsOf(waveform)} stroke={muted} strokeWidth={3} strokeLinecap="round" />
            <Path d={barsOf(heard)} stroke={accent} strokeWidth={3} strokeLinecap="round" />
          </Svg>
        </View>
        <Text size="label" tabular>
          {timeLeft}
        </Text>
      </Tap>
      <InlineError error={attachment.error ?? playback.error} />
    </>
  );
}
