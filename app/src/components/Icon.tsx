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

/** The ground under a tone's text or icon. The light theme's `warn` is too brown to tint with. */
export function useTint(tone: Tone) {
  const colors = useColors();
  return { backgroundColor: tone === 'warn' ? `${colors.gold}29` : `${colors[tone]}1A` };
}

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
