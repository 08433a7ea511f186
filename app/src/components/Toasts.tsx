import { createRef, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastHost from 'react-native-toast-notifications';
import { perApp } from '@/core/services';
import { useServices } from '@/core/services-context';
import { useWords } from '@/locales/use-words';
import { Text } from './Text';

const READING_MS_PER_LETTER = 60;
const hostOf = perApp(() => createRef<ToastHost>());

/** A passing word that something worked. A failure belongs on the screen instead. */
export function useSay() {
  const host = hostOf(useServices());
  return (text: string) =>
    void host.current?.show(text, { duration: 1500 + text.length * READING_MS_PER_LETTER });
}

export function useCopy() {
  const { device } = useServices();
  const say = useSay();
  const t = useWords();
  return (text: string) => device.clipboard.write(text).then(() => say(t('copied')));
}

export function Toasts() {
  const services = useServices();
  const say = useSay();
  const t = useWords();
  const sayAlreadyDone = useEffectEvent(() => say(t('alreadyDone')));
  useEffect(() => {
    const subscription = services.api.alreadyDone.subscribe(() => sayAlreadyDone());
    return () => subscription.unsubscribe();
  }, [services]);
  return (
    <View className="pointer-events-none absolute inset-0" id="toasts">
      <ToastHost
        ref={hostOf(services)}
        placement="top"
        offsetTop={useSafeAreaInsets().top + 12}
        renderToast={({ message }) => (
          <View
            role="status"
            aria-live="polite"
            className="mx-14 mb-1 rounded-3xl bg-ink px-5 py-2.5"
          >
            <Text size="label" weight="medium" tone="page" center>
              {message}
            </Text>
          </View>
        )}
      />
    </View>
  );
}
