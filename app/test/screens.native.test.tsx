import { stopWorld, waitForWorld } from './sample-world';

// The import above starts the server, so it stays ahead of the app's.

import { listConversations } from '@sycee/domain/api/chat';
import { uploadAttachment } from '@sycee/domain/api/chat-messages';
import { getMarkets } from '@sycee/domain/api/prices';
import { discoverWallets } from '@sycee/domain/api/wallets';
import { act, cleanup, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { AppState } from 'react-native';
import { App, AppOn } from '@/App';
import { WordGrid } from '@/components/secrets/WordGrid';
import { chatOf } from '@/core/chat/use-chat';
import { createServices, type Services } from '@/core/services';
import { vaultOf } from '@/core/vault/vault';
import { appFeatures } from '@/features/all';
import { incomingLinkOf } from '@/navigation/incoming-link';
import { useNavigator } from '@/navigation/use-navigator';
import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { UnlockScreen } from '@/screens/Unlock/UnlockScreen';
import { createMemoryDevice } from '../../dev/device/memory-device';
import { TEST_PIN } from '../../dev/logins';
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

const pressButton = async (label) => fireEvent.press(await screen.findByText(label));

/** Leaves calls of `endpoint` pending forever, and passes their options to `onCall`. */
function stallEndpoint({ api }: Services, endpoint, onCall = () => {}) {
  const { call } = api;
  return jest.spyOn(api, 'call').mockImplementation((calledEndpoint, input, options) => {
    if (calledEndpoint !== endpoint) return call(calledEndpoint, input, options);
    return new Promise(() => onCall(options));
  });
}

describe('with an imported wallet', () => {
  const otherPhrase = `${'abandon '.repeat(11)}about`;
  let services: Services;
  let guardedViewCount = 0;
  let apiSpy: jest.SpyInstance | undefined;

  async function revealPhrase() {
    await act(async () => appNavigator.go('Profile'));
    await pressButton('Backup phrase');
    fireEvent.changeText(await screen.findByLabelText('PIN'), TEST_PIN);
    await waitForComponent(WordGrid);
  }

  async function pastePhrase() {
    await services.device.clipboard.write(otherPhrase);
    await act(async () => appNavigator.go('ImportWallet'));
    await pressButton('Paste');
    await screen.findByDisplayValue(otherPhrase);
  }

  async function openGroupChat() {
    const { items } = await services.api.call(listConversations);
    const { id } = items.find(({ name }) => name === 'Tea House');
    await act(async () => appNavigator.go('Conversation', { id }));
    await screen.findByText('Dinner came to 63 USDT, so 21 each.');
    return { id, engine: await chatOf(services) };
  }

  beforeAll(async () => {
    AppState.addEventListener.mockClear();
    services = await mountSignedIn('merchant');
    services.device.screenGuard.protect = () => {
      guardedViewCount += 1;
      return () => {
        guardedViewCount -= 1;
      };
    };
  });
  afterEach(async () => {
    apiSpy?.mockRestore();
    await act(async () => appNavigator.go(firstTabName));
  });
  afterAll(() => cleanup());

  test('Activity says where its history starts', async () => {
    await act(async () => services.settings.setState({ side: 'self' }));
    await pressButton('Activity');
    expect(await screen.findByText(/^History starts on \d+ \w+ \d{4}/)).toBeOnTheScreen();
  });

  test('Markets polls every 30 seconds, and only while it is visible', async () => {
    await act(async () => appNavigator.go('Markets'));
    const query = services.queryClient
      .getQueryCache()
      .find({ queryKey: [getMarkets.path], exact: false, type: 'active' });
    expect(query.options.refetchInterval).toBe(30_000);
    await act(async () => appNavigator.go('Profile'));
    expect(query.isActive()).toBe(false);
  });

  test('a revealed phrase blocks screenshots until it is closed', async () => {
    await revealPhrase();
    expect(screen.queryByLabelText('PIN')).toBeNull();
    expect(guardedViewCount).toBeGreaterThan(0);
    await pressButton('Done');
    await waitFor(() => expect(guardedViewCount).toBe(0));
  });

  test('a revealed phrase is copied as an expiring secret', async () => {
    const writeSecret = jest.spyOn(services.device.clipboard, 'writeSecret');
    await revealPhrase();
    await pressButton('Copy');
    expect(writeSecret).toHaveBeenCalledWith(world.logins.merchant.phrase);
    await pressButton('Done');
  });

  test('a revealed phrase closes when the app enters the background', async () => {
    const emitAppState = (state) =>
      act(async () => {
        for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
      });
    await revealPhrase();
    await emitAppState('background');
    expect(screen.UNSAFE_queryByType(WordGrid)).toBeNull();
    await emitAppState('active');
  });

  test('the import form blocks screenshots', async () => {
    expect(guardedViewCount).toBe(0);
    await pastePhrase();
    expect(guardedViewCount).toBeGreaterThan(0);
  });

  test('a pasted phrase leaves the clipboard', async () => {
    await pastePhrase();
    expect(await services.device.clipboard.read()).toBe('');
  });

  test('discovery shows its progress while the server searches', async () => {
    apiSpy = stallEndpoint(services, discoverWallets);
    await pastePhrase();
    await pressButton('Continue');
    expect(await screen.findByText('18 of 19 checked')).toBeOnTheScreen();
  });

  test('a conversation marks the first message of each day', async () => {
    const { id, engine } = await openGroupChat();
    const yesterday = subDays(Date.now(), 1);
    const earlierDates = [new Date(2020, 2, 5, 23, 59), yesterday, yesterday];
    const messages = engine.store.getState().timelines[id].map((message, index) => ({
      ...message,
      createdAt: (earlierDates[index] ?? new Date()).toISOString(),
    }));
    await act(async () => engine.store.setState({ timelines: { [id]: messages } }));
    const dayMarks = screen.getAllByText(/^(Today|Yesterday|\d+ \w+ \d{4})$/);
    expect(dayMarks.map(({ props }) => props.children)).toEqual([
      'Today',
      'Yesterday',
      '5 Mar 2020',
    ]);
  });

  test('an attachment shows its upload progress', async () => {
    const { id, engine } = await openGroupChat();
    jest.spyOn(services.socket, 'isReady').mockReturnValue(true);
    apiSpy = stallEndpoint(services, uploadAttachment, ({ onProgress }) => onProgress(0.4));
    const content = { type: 'image', mediaType: 'image/jpeg', size: 8, width: 1, height: 1 };
    await act(() => engine.send(id, content, new Uint8Array(8)));
    expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen();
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
