import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { FeatureSlot } from '@/components/FeatureSlot';
import { InPlaceSheet, UnderSheets } from '@/components/sheet/layers';
import { useLiveData } from '@/core/api/use-live-data';
import { useServices } from '@/core/services-context';
import { incomingLinkOf } from './incoming-link';
import { TabBar } from './TabBar';
import { routedSheetOf, TABS_ROUTE } from './use-navigator';
import { useOpenLink } from './use-open-link';

const Stack = createNativeStackNavigator();
const BottomTabs = createBottomTabNavigator();

// Each feature's registration has already matched its components with their parameters.
type Routed = Record<string, ComponentType<{ params: unknown; onClose?(): void }>>;

function useRouted(kind: 'screens' | 'sheets'): Routed {
  return Object.assign({}, ...useServices().features.map((feature) => feature[kind]));
}

function Tabs() {
  const tabs = useServices().features.flatMap(({ tab }) => tab ?? []);
  return (
    <BottomTabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, Screen }) => (
        <BottomTabs.Screen key={name} name={name} component={Screen} />
      ))}
    </BottomTabs.Navigator>
  );
}

function RoutedSheet() {
  const store = routedSheetOf(useServices());
  const { open, opened } = useStore(store);
  const sheets = useRouted('sheets');
  useEffect(() => () => store.setState({ open: undefined }), [store]);
  const Sheet = open && sheets[open[0]];
  const close = () => store.getState().opened === opened && store.setState({ open: undefined });
  return (
    <InPlaceSheet value={true}>
      {Sheet && <Sheet key={opened} params={open[1]} onClose={close} />}
    </InPlaceSheet>
  );
}

function useIncomingLink(): void {
  const store = incomingLinkOf(useServices());
  const { url } = useStore(store);
  const openLink = useEffectEvent(useOpenLink());
  useEffect(() => {
    if (!url) return;
    store.setState({ url: null });
    openLink(url);
  }, [store, url]);
}

export function SignedInApp() {
  const screens = useRouted('screens');
  useLiveData();
  useIncomingLink();
  return (
    <>
      <UnderSheets>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name={TABS_ROUTE} component={Tabs} />
          {Object.entries(screens).map(([name, Screen]) => (
            <Stack.Screen key={name} name={name}>
              {({ route }) => <Screen params={route.params} />}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </UnderSheets>
      <RoutedSheet />
      <FeatureSlot name="Background" />
    </>
  );
}
