import { CommonActions } from '@react-navigation/native';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';

import { useAccountScopeStore } from '@/api/accountScopeStore';
import { SESSION_KEY, type Session } from '@/api/sessionStorage';
import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList, RouteName } from '@/navigation/types';
import { activateAccount } from '@/storage/createStore';

import { createTestServices, type TestServices } from '../services';
import { failWith, installApiStub, type ApiStub, type Handlers } from './apiStub';
import { setNetworkConnected } from './environment';
import { createTestSession } from './sessions';
import { SocketStub } from './socketStub';

// Longer than the 2-second retry delay, also on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

const SIGN_IN_BUTTON = { name: 'Sign in with community' };

type Destination = { [Name in RouteName]: [Name, RootStackParamList[Name]?] }[RouteName];

interface RenderAppOptions {
  api?: Handlers;
  /** Opened on top of the tabs after the launch. */
  route?: Destination;
  /** Null launches signed out. The default is a session of WREN. */
  session?: Session | null;
  services?: Partial<TestServices>;
  isOffline?: boolean;
  /** Runs before the launch with the account active, to fill stores and files. */
  prepare?: (services: TestServices) => unknown;
}

export interface TestApp {
  api: ApiStub;
  services: TestServices;
  user: ReturnType<typeof userEvent.setup>;
  navigate: (...destination: Destination) => Promise<void>;
  getRouteName: () => string | undefined;
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Relaunches with the same storage, services and API stub. */
  restart: () => Promise<void>;
  /** Delivers a live update. */
  emitChange: (resource: string, id: number) => Promise<void>;
  /** Has the server refuse a refresh, which shows Sign-in. */
  expireSession: () => Promise<void>;
  /** Presses the button on Sign-in and approves the consent. */
  signIn: (session?: Session) => Promise<void>;
}

async function launchApp(services: TestServices): Promise<void> {
  const isSignedIn = (await services.secureStore.getItem(SESSION_KEY)) !== null;
  render(<App services={services} />);
  if (isSignedIn) await screen.findByRole('tab', { name: 'Patterns' });
  else await screen.findByRole('button', SIGN_IN_BUTTON);
}

async function navigate(...[name, params]: Destination): Promise<void> {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

async function signIn(api: ApiStub, services: TestServices, session: Session): Promise<void> {
  api.on('POST /auth/start', { authorizationUrl: 'https://ravelry.test/auth', state: 'state-1' });
  api.on('POST /auth/callback', session);
  jest.mocked(services.browser.openAuthSession).mockResolvedValueOnce({
    outcome: 'returned',
    url: 'woolwren://auth?state=state-1&code=code-1',
  });
  fireEvent.press(screen.getByRole('button', SIGN_IN_BUTTON));
  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Woolwren' })).toBeNull());
}

async function expireSession(api: ApiStub): Promise<void> {
  api.once('POST /auth/refresh', failWith(401, 'refresh_refused'));
  const credentials = useAccountScopeStore.getState().scope!.credentials;
  await act(async () => {
    const renewal = credentials.renewAccessToken(await credentials.getAccessToken());
    await expect(renewal).rejects.toMatchObject({ code: 'session_expired' });
  });
}

/** Renders the real app with test services and an in-memory API. Query it with `screen`. */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestApp> {
  const { session = createTestSession() } = options;
  const api = installApiStub(options.api);
  const services = createTestServices(options.services);
  if (session) await services.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  activateAccount(session?.userId ?? null);
  await options.prepare?.(services);
  setNetworkConnected(!options.isOffline);

  await launchApp(services);
  if (options.route) await navigate(...options.route);

  return {
    api,
    services,
    user: userEvent.setup(),
    navigate,
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    setOffline: (isOffline) => act(async () => setNetworkConnected(!isOffline)),
    restart: async () => {
      // Leaving the foreground writes the pending cache entries.
      await act(async () => focusManager.setFocused(false));
      screen.unmount();
      focusManager.setFocused(true);
      await launchApp(services);
    },
    emitChange: (resource, id) =>
      act(async () => SocketStub.instances.at(-1)?.receive({ type: 'changed', resource, id })),
    expireSession: () => expireSession(api),
    signIn: (nextSession = createTestSession()) => signIn(api, services, nextSession),
  };
}
