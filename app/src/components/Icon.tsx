import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { useColors } from '@/theme/ThemeProvider';

interface IconProps {
  of: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ of: Glyph, tone = 'ink', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[tone]} size={size} />
    </View>
  );
}

/** A tenth of a tone, as the ground under that tone's text or icon. */
export const useTint = (tone: Tone) => ({ backgroundColor: `${useColors()[tone]}1A` });

/** An icon on a tinted disc. `size` is the disc's. */
export function IconDisc({ of, tone = 'accent', size = 44 }: IconProps) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={[{ width: size, height: size }, useTint(tone)]}
    >
      <Icon of={of} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}
