import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorText } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import { Icon, useTint } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const icons = { accent: Info, up: CircleCheck, warn: TriangleAlert, down: CircleAlert };

interface NoticeProps {
  tone?: keyof typeof icons;
  icon?: LucideIcon;
  action?: { label: string; onPress(): unknown };
  children: ReactNode;
}

export function Notice({ tone = 'accent', icon, action, children }: NoticeProps) {
  return (
    <View
      role={tone === 'down' ? 'alert' : undefined}
      className="flex-row items-center gap-2.5 rounded-xl px-3.5"
      style={useTint(tone)}
    >
      <Icon of={icon ?? icons[tone]} tone={tone} size={18} />
      <Text size="label" tone={tone} className="min-w-0 flex-1 py-[11px]">
        {children}
      </Text>
      {action && (
        <Tap
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[35%] items-end justify-center"
        >
          <Text size="label" weight="semibold" tone={tone} className="underline">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

/** A refusal that belongs to no one field. It draws nothing for no error. */
export function ErrorNotice({ error }: { error: unknown }) {
  const text = useErrorText()(error);
  return text ? <Notice tone="down">{text}</Notice> : null;
}

/** A status or a tag. */
export function Badge({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}) {
  return (
    <View className="flex-row items-center gap-1 rounded-lg px-2 py-1" style={useTint(tone)}>
      {icon && <Icon of={icon} tone={tone} size={14} />}
      <Text size="caption" weight="medium" tone={tone} tabular className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Unread or waiting items. It draws nothing for none. */
export function CountBadge({ count = 0 }: { count: number | undefined }) {
  if (count === 0) return null;
  return (
    <View className="h-5 min-w-5 items-center justify-center rounded-full bg-packet px-1.5">
      <Text size="caption" weight="semibold" tone="white" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
