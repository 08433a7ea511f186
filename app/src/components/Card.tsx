import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Tone } from '@/theme/palette';
import { Text } from './Text';

export const CARD = 'rounded-2xl border border-edge bg-card';

export function Card({ className = '', ...rest }: ViewProps) {
  return <View className={`${CARD} gap-3 p-4 ${className}`} {...rest} />;
}

/** A card of `ListRow`s, under an optional heading. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title ? (
        <Text
          role="heading"
          aria-level={2}
          size="label"
          weight="medium"
          tone="muted"
          className="px-1 pt-1"
        >
          {title}
        </Text>
      ) : null}
      <View className={`${CARD} py-1`}>{children}</View>
    </View>
  );
}

/** A line of a review or receipt, inside a `Card`. A value that is too long takes its own line. */
export function Detail({ label, value, tone }: { label: string; value: ReactNode; tone?: Tone }) {
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row flex-wrap items-start justify-between gap-x-2.5"
    >
      <Text size="label" tone="muted" className="max-w-full">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text size="label" weight="medium" tone={tone} className="max-w-full grow text-right">
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}
