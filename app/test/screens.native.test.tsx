import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { App, AppOn } from '@/App';
import { createServices } from '@/core/services';
import { vaultOf } from '@/core/vault/vault';
import { appFeatures } from '@/features/all';
import { useNavigator } from '@/navigation/use-navigator';
import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { UnlockScreen } from '@/screens/Unlock/UnlockScreen';
import { createMemoryDevice } from '../../dev/device/memory-device';
import { getRouteLogin, loadRouteParams } from '../../dev/route-params';
import { logIn } from '../../dev/web/log-in';
import { mount, nativeFaults } from './native-render';

configure({ asyncUtilTimeout: 30_000 });

const routes = appFeatures.flatMap(({ tab, screens, sheets }) =>
  Object.entries({ ...(tab && { [tab.name]: tab.Screen }), ...screens, ...sheets }),
);

const running = {};
const errors = [];

beforeAll(async () => {
  const root = path.join(__dirname, '../..');
  running.child = fork(path.join(root, 'dev/world/child-sample-world.ts'), {
    cwd: root,
    execArgv: ['--import', 'tsx'],
  });
  running.exited = once(running.child, 'exit');
  const failed = running.exited.then(() => Promise.reject(new Error('The server did not start')));
  [running.world] = await Promise.race([once(running.child, 'message'), failed]);

  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    // Replies from a real server arrive when they will.
    if (!/\bact\(/.test(parts[0])) errors.push(parts.join(' '));
  });
});

afterEach(() => expect(errors.splice(0)).toEqual([]));

afterAll(async () => {
  if (running.child.connected) running.child.disconnect();
  await running.exited;
});

const waitForComponent = (Component) =>
  waitFor(() => expect(screen.UNSAFE_queryAllByType(Component).length).toBeGreaterThan(0));

/** Exposes the mounted app's navigator to the test. */
function NavigatorProbe() {
  running.navigator = useNavigator();
  return null;
}

async function openSignedIn(login) {
  const services = createServices(createMemoryDevice(), running.world.url, [
    ...appFeatures,
    { Background: NavigatorProbe },
  ]);
  await services.loaded;
  await logIn(services, running.world.logins[login]);
  mount(<AppOn services={services} />);
  await waitForComponent(NavigatorProbe);
  return { services, go: running.navigator.go };
}

test('a new install opens on onboarding', async () => {
  const hideSplash = jest.fn(async () => {});
  mount(<App device={createMemoryDevice({ hideSplash })} serverUrl={running.world.url} />);
  await waitForComponent(OnboardingScreen);
  expect(hideSplash).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: /Create/ })).toHaveStyle({
    backgroundColor: 'rgba(8, 117, 107, 1)',
  });
  expect(nativeFaults()).toEqual([]);
});

test('signed out it asks for an email address, and locked for the PIN', async () => {
  const { services } = await openSignedIn('holder');
  await act(async () => services.session.setState({ token: null }));
  await waitForComponent(SignInScreen);
  await act(async () => vaultOf(services).lock());
  await waitForComponent(UnlockScreen);
});

test.each(routes)('%s mounts and loads', async (name, Screen) => {
  const { go, services } = await openSignedIn(getRouteLogin(name));
  const accountId = vaultOf(services).state.getState().wallets[0].accounts[0].id;
  const params = await loadRouteParams(name, { ...services, accountId });
  await act(async () => go(name, params));
  await waitForComponent(Screen);
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  expect(nativeFaults()).toEqual([]);
});
