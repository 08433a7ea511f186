import { Pressable, type PressableProps } from 'react-native';

/** The base of everything that can be tapped: a button that dims while it is pressed. */
export function Tap({ className = '', ...rest }: PressableProps) {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...rest} />;
}
