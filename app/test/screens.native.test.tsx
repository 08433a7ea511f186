import { stopWorld, waitForWorld } from './sample-world';

// The import above starts the server, so it stays ahead of the app's.

import { act, cleanup, configure, screen, waitFor } from '@testing-library/react-native';
import { App, AppOn } from '@/App';
import { createServices, type Services } from '@/core/services';
import { vaultOf } from '@/core/vault/vault';
import { appFeatures } from '@/features/all';
import { incomingLinkOf } from '@/navigation/incoming-link';
import { useNavigator } from '@/navigation/use-navigator';
import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { UnlockScreen } from '@/screens/Unlock/UnlockScreen';
import { createMemoryDevice } from '../../dev/device/memory-device';
import { getRouteLogin, loadRouteParams } from '../../dev/route-params';
import { logIn } from '../../dev/web/log-in';
import { mount, nativeFaults } from './native-render';

configure({ asyncUtilTimeout: 30_000 });

const screensByRoute = Object.fromEntries(
  appFeatures.flatMap(({ tab, screens, sheets }) =>
    Object.entries({ ...(tab && { [tab.name]: tab.Screen }), ...screens, ...sheets }),
  ),
);
const routeNames = Object.keys(screensByRoute);
const firstTabName = appFeatures.find(({ tab }) => tab).tab.name;

const consoleErrors = [];
let world: Awaited<ReturnType<typeof waitForWorld>>;
let appNavigator: ReturnType<typeof useNavigator>;

beforeAll(async () => {
  world = await waitForWorld();
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    // The server's replies update state outside `act`.
    if (!/\bact\(/.test(parts[0])) consoleErrors.push(parts.join(' '));
  });
  const printWarning = console.warn.bind(console);
  jest.spyOn(console, 'warn').mockImplementation((...parts) => {
    // Reanimated warns about each dependency array that @gorhom/bottom-sheet passes.
    if (!/Dependencies should only be used on the web/.test(parts[0])) printWarning(...parts);
  });
});

afterEach(() => expect(consoleErrors.splice(0)).toEqual([]));
afterAll(stopWorld);

const waitForComponent = (Component) =>
  waitFor(() => expect(screen.UNSAFE_queryAllByType(Component).length).toBeGreaterThan(0));

/** Exposes the mounted app's navigator to the test. */
function NavigatorProbe() {
  appNavigator = useNavigator();
  return null;
}

async function mountSignedIn(login) {
  const services = createServices(createMemoryDevice(), world.url, [
    ...appFeatures,
    { Background: NavigatorProbe },
  ]);
  await services.loaded;
  await logIn(services, world.logins[login]);
  mount(<AppOn services={services} />);
  await waitForComponent(NavigatorProbe);
  return services;
}

describe('at the start', () => {
  afterEach(() => cleanup());

  test('a new install opens on onboarding', async () => {
    const hideSplash = jest.fn(async () => {});
    mount(<App device={createMemoryDevice({ hideSplash })} serverUrl={world.url} />);
    await waitForComponent(OnboardingScreen);
    expect(hideSplash).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: /Create/ })).toHaveStyle({
      backgroundColor: 'rgba(8, 117, 107, 1)',
    });
    expect(nativeFaults()).toEqual([]);
  });

  test('signed out it asks for an email address, and locked for the PIN', async () => {
    const services = await mountSignedIn('holder');
    await act(async () => services.session.setState({ token: null }));
    await waitForComponent(SignInScreen);
    await act(async () => vaultOf(services).lock());
    await waitForComponent(UnlockScreen);
  });
});

describe('an incoming link', () => {
  const id = '00000000-0000-4000-8000-000000000000';
  let services: Services;

  beforeAll(async () => {
    services = await mountSignedIn('holder');
  });
  afterAll(() => cleanup());

  test.each([
    ['MerchantPayOrder', `sycee://pay/${id}`],
    ['MerchantPayStore', `sycee://shop/${id}`],
    ['Send', 'bitcoin:bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu?amount=0.001'],
  ])('opens %s', async (routeName, url) => {
    await act(async () => incomingLinkOf(services).setState({ url }));
    await waitForComponent(screensByRoute[routeName]);
  });
});

describe.each([...new Set(routeNames.map(getRouteLogin))])('for the %s', (login) => {
  let services: Services;

  beforeAll(async () => {
    services = await mountSignedIn(login);
  });
  afterEach(() => act(async () => appNavigator.go(firstTabName)));
  afterAll(() => cleanup());

  test.each(routeNames.filter((name) => getRouteLogin(name) === login))(
    '%s mounts and loads',
    async (routeName) => {
      const accountId = vaultOf(services).state.getState().wallets[0].accounts[0].id;
      const params = await loadRouteParams(routeName, { ...services, accountId });
      await act(async () => appNavigator.go(routeName, params));
      await waitForComponent(screensByRoute[routeName]);
      await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
      expect(nativeFaults()).toEqual([]);
    },
  );
});
