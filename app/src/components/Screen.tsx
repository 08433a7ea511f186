import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNavigator } from '@/navigation/use-navigator';
import { PageBody, type PageBodyProps, TopBar, type TopBarProps } from './Page';
import { Text } from './Text';

interface ScreenLayout extends PageBodyProps, Omit<TopBarProps, 'onBack'> {
  /** Goes back by default. Null where there is no way back. */
  onBack?: (() => unknown) | null;
}

export function Screen({ title, onBack, actions, ...body }: ScreenLayout) {
  const insets = useSafeAreaInsets();
  const { back } = useNavigator();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <TopBar
        title={title}
        onBack={onBack === null ? undefined : (onBack ?? back)}
        actions={actions}
      />
      <PageBody {...body} bottomInset={insets.bottom} />
    </View>
  );
}

/** The root of a tab, with a large title on the left. */
export function TabScreen({
  title,
  actions,
  ...body
}: PageBodyProps & { title: ReactNode; actions?: ReactNode }) {
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-16 flex-row items-center pr-2.5 pl-5">
        <View className="min-w-0 flex-1">
          {typeof title === 'string' ? (
            <Text role="heading" size="heading" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      <PageBody {...body} bottomInset={0} />
    </View>
  );
}
