import '../../app/global.css';
import './app.css';
import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { BackHandler } from 'react-native';
import { AppOn } from '@/App';
import { createServices } from '@/core/services';
import { appFeatures } from '@/features/all';
import { useNavigator } from '@/navigation/use-navigator';
import { fonts } from '@/theme/typography';
import { createBrowserDevice } from './device/browser-device';
import { logIn } from './log-in';

// A browser has no back button for the app to take over, and says so loudly.
BackHandler.addEventListener = () => ({ remove() {} });
// Phones fall back to their system font for Chinese; a browser falls back to a serif.
for (const weight of ['regular', 'medium', 'semibold'] as const)
  fonts[weight] += ', system-ui, sans-serif';

/** Exposes the signed-in app's navigator to the console and to the screen benchmark. */
function NavigatorExport() {
  const syceeNavigator = useNavigator();
  useEffect(() => {
    Object.assign(window, { syceeNavigator });
  }, [syceeNavigator]);
  return null;
}

const profile = new URLSearchParams(location.search).get('profile') ?? 'first';
const services = createServices(createBrowserDevice(profile), `${location.origin}/api`, [
  ...appFeatures,
  { Background: NavigatorExport },
]);
await services.loaded;

const login = new URLSearchParams(location.hash.slice(1));
const [phrase, token] = [login.get('phrase'), login.get('token')];
if (phrase && token) {
  history.replaceState(null, '', location.pathname + location.search);
  await logIn(services, { phrase, token });
}

// For the console, and for screenshots in each language.
Object.assign(window, { sycee: services });
createRoot(document.getElementById('root') as HTMLElement).render(<AppOn services={services} />);
