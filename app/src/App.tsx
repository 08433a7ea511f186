import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './components/CrashGuard';
import { Toasts } from './components/Toasts';
import { createServices, type Services } from './core/services';
import { ServicesContext } from './core/services-context';
import type { Device } from './device/device';
import { appFeatures } from './features/all';
import { Gate } from './navigation/Gate';
import { incomingLinkOf } from './navigation/incoming-link';
import { SignedInApp } from './navigation/SignedInApp';
import { ThemeProvider, useColors } from './theme/ThemeProvider';

function Navigation() {
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: useColors().page },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <PortalProvider>
        <Gate>
          <SignedInApp />
        </Gate>
      </PortalProvider>
    </NavigationContainer>
  );
}

export function AppOn({ services }: { services: Services }) {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    incomingLinkOf(services);
    services.loaded.then(() => {
      setLoaded(true);
      return services.device.hideSplash();
    });
  }, [services]);
  if (!loaded) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <CrashGuard>
                  <Navigation />
                </CrashGuard>
                <Toasts />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function App({ device, serverUrl }: { device: Device; serverUrl: string }) {
  const [services] = useState(() => createServices(device, serverUrl, appFeatures));
  return <AppOn services={services} />;
}
