import { hasCode } from '@sycee/domain/errors';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorText, useWords } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import { useScreenSize } from '@/theme/use-screen-size';
import { Button } from './Button';
import { CARD } from './Card';
import { IconDisc } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
  action?: { label: string; onPress(): unknown };
}

export function EmptyState({ icon, text, tone, action }: EmptyStateProps) {
  const { isShort } = useScreenSize();
  return (
    <View className={`items-center px-4 ${isShort ? 'gap-3 py-3' : 'gap-4 py-6'}`}>
      <IconDisc of={icon} tone={tone} size={isShort ? 56 : 72} />
      <Text tone="muted" center>
        {text}
      </Text>
      {action && <Button small {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const t = useWords();
  const icon = hasCode(error, 'no_connection') ? WifiOff : CircleAlert;
  return (
    <EmptyState
      icon={icon}
      tone="warn"
      text={useErrorText()(error) ?? ''}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

const FADES = [1, 0.75, 0.5, 0.3];

export function Skeleton({ rows = FADES.length }: { rows?: number }) {
  return (
    <View role="progressbar" aria-label={useWords()('loading')} className="gap-2">
      {FADES.slice(0, rows).map((opacity) => (
        <View
          key={opacity}
          className={`${CARD} h-[68px] flex-row items-center gap-3 px-4`}
          style={{ opacity }}
        >
          <View className="h-11 w-11 rounded-full bg-well" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-2/5 rounded-full bg-well" />
            <View className="h-3 w-3/5 rounded-full bg-well" />
          </View>
        </View>
      ))}
    </View>
  );
}

export interface Source<Data> {
  data: Data | undefined;
  error?: unknown;
  refetch?(): unknown;
}

/** The data if there is any, even old; otherwise the error with Retry, or a skeleton. */
export function Loaded<Data>({
  from,
  skeleton = <Skeleton />,
  children,
}: {
  from: Source<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}) {
  if (from.data !== undefined) return children(from.data);
  return from.error ? <ErrorState error={from.error} onRetry={() => from.refetch?.()} /> : skeleton;
}
