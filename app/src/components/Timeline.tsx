import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const marks = {
  done: { of: CircleCheck, tone: 'accent' },
  waiting: { of: CircleDashed, tone: 'muted' },
  failed: { of: CircleX, tone: 'down' },
} as const;

export interface TimelineStep {
  label: string;
  state: keyof typeof marks;
  note?: string;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <Card role="list">
      {steps.map(({ label, state, note }) => (
        <View key={label} role="listitem" className="flex-row items-center gap-3">
          <Icon {...marks[state]} size={22} />
          <Text tone={state === 'waiting' ? 'muted' : 'ink'} className="flex-1">
            {label}
          </Text>
          <Text size="label" tone="muted" tabular>
            {note}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** `step` counts from 1. */
export function StepBar({ step, of }: { step: number; of: number }) {
  return (
    <View
      role="progressbar"
      aria-label={`${step} / ${of}`}
      className="w-full max-w-60 flex-row gap-1 self-center"
    >
      {Array.from({ length: of }, (_, index) => index + 1).map((each) => (
        <View
          key={each}
          className={`h-[3px] flex-1 rounded-full ${each <= step ? 'bg-accent' : 'bg-line'}`}
        />
      ))}
    </View>
  );
}
