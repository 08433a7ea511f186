import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import type { Tab } from '@/features/app-feature';
import { useLanguage } from '@/locales/use-words';

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const language = useLanguage();
  return (
    <View
      role="tablist"
      className="flex-row border-line border-t bg-card"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      {tabs.map(({ name, title, icon, Badge }, index) => {
        const tone = state.index === index ? 'accent' : 'muted';
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={state.index === index}
            className="min-h-[52px] flex-1 items-center gap-1 pt-2.5"
            onPress={() => navigation.navigate<string>(name)}
          >
            <Icon of={icon} tone={tone} size={24} />
            <Text
              size="caption"
              weight="medium"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title[language]}
            </Text>
            {Badge && (
              <View className="absolute top-1 left-1/2 ml-1">
                <Badge />
              </View>
            )}
          </Tap>
        );
      })}
    </View>
  );
}
