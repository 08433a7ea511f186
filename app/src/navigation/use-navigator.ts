import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { createStore } from 'zustand/vanilla';
import { perApp } from '@/core/services';
import { useServices } from '@/core/services-context';
import type { Destination } from './routes';

export const TABS_ROUTE = 'Tabs';

/** `opened` counts, so that opening the same sheet again starts it afresh. */
export const routedSheetOf = perApp(() =>
  createStore<{ open?: Destination; opened: number }>(() => ({ opened: 0 })),
);

/** Goes to a tab, screen or sheet by name. */
export function useNavigator() {
  const services = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  return useMemo(() => {
    const { features } = services;
    const sheet = routedSheetOf(services);
    const isTab = (name: string) => features.some(({ tab }) => tab?.name === name);
    const isSheet = (name: string) => features.some(({ sheets = {} }) => name in sheets);
    const isScreen = (name: string) => features.some(({ screens = {} }) => name in screens);

    function open(destination: Destination, how: 'push' | 'replace' | 'popTo'): void {
      const [name, params] = destination;
      if (isSheet(name)) {
        sheet.setState(({ opened }) => ({ open: destination, opened: opened + 1 }));
        return;
      }
      sheet.setState({ open: undefined });
      const current = navigation?.getCurrentRoute();
      // A double tap must not stack the same screen twice.
      if (JSON.stringify([current?.name, current?.params]) === JSON.stringify([name, params]))
        return;
      navigation?.dispatch(
        isTab(name)
          ? StackActions.popTo(TABS_ROUTE, { screen: name })
          : StackActions[how](name, params),
      );
    }

    return {
      go: (...destination: Destination) => open(destination, 'push'),
      /** In place of the current screen, as a receipt takes the place of its form. */
      replace: (...destination: Destination) => open(destination, 'replace'),
      backTo: (...destination: Destination) => open(destination, 'popTo'),
      back: () => void (navigation?.canGoBack() && navigation.dispatch(CommonActions.goBack())),
      has: (name: string) => isTab(name) || isSheet(name) || isScreen(name),
    };
  }, [services, navigation]);
}
