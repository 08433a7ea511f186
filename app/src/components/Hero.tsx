import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizeToFit, Text } from './Text';

interface HeroProps {
  /** A logo or `IconDisc`. */
  picture?: ReactNode;
  figure: string;
  caption?: string;
  /** A `Badge`. */
  children?: ReactNode;
}

/** The top of a review or a receipt. */
export function Hero({ picture, figure, caption, children }: HeroProps) {
  return (
    <View className="items-center gap-1 pb-1">
      {picture}
      <Text size={sizeToFit(figure)} center className="max-w-full">
        {figure}
      </Text>
      {caption ? (
        <Text tone="muted" center>
          {caption}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
