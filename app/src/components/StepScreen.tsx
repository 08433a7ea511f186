import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, View } from 'react-native';
import { useScreenSize } from '@/theme/use-screen-size';
import { Screen } from './Screen';
import { Text } from './Text';
import { StepBar } from './Timeline';

export interface StepProps {
  progress?: { step: number; steps: number };
  onBack?(): unknown;
}

interface StepScreenProps extends StepProps {
  /** With a picture, the heading sits in the middle of the screen. */
  picture?: ReactNode;
  title?: string;
  lead?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** One step of a flow that keeps its own state, so that secrets never pass through the navigator. */
export function StepScreen({
  progress,
  onBack,
  picture,
  title,
  lead,
  footer,
  children,
}: StepScreenProps) {
  const { isShort } = useScreenSize();
  const stepBack = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });
  useEffect(() => {
    const hardwareBack = BackHandler.addEventListener('hardwareBackPress', () => stepBack());
    return () => hardwareBack.remove();
  }, []);

  return (
    <Screen
      title={progress && <StepBar step={progress.step} of={progress.steps} />}
      onBack={onBack ?? null}
      footer={footer}
    >
      {title ? (
        <View
          className={`items-center justify-center ${isShort ? 'gap-1 pb-0' : 'gap-3 pb-4'} ${picture ? 'grow' : 'grow-0'}`}
        >
          {picture && <View className="pb-4">{picture}</View>}
          <Text role="heading" size={isShort ? 'heading' : 'title'} center>
            {title}
          </Text>
          <Text tone="muted" center className="w-full max-w-[320px]">
            {lead}
          </Text>
        </View>
      ) : null}
      {children}
    </Screen>
  );
}
