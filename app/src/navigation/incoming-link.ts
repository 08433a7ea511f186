import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { perApp } from '@/core/services';

/** Holds the link that opened the app until it is unlocked and signed in. */
export const incomingLinkOf = perApp(() => {
  const store = createStore<{ url: string | null }>(() => ({ url: null }));
  // Sycee registers its own schemes only, and no web address.
  const receive = (url: string | null) => url && !/^https?:/.test(url) && store.setState({ url });
  Linking.getInitialURL().then(receive);
  Linking.addEventListener('url', ({ url }) => receive(url));
  return store;
});
