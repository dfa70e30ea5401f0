import { afterEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '@app/create-app';
// Lazy modules are imported here, so that compiling them on a cold cache counts against no test's timeout.
import '@app/screens';
import '@app/navigation/SignedOut';
import { container } from '@app/navigation/navigator';
import { beginSession, useStanding } from '@/lib/session';
import { createFakeApi } from '../../support/fake';
import { databases, keychain } from './native';

configure({ asyncUtilTimeout: 15_000 });

// Timers that only tidy the query cache must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  setInterval: (run, ms) => setInterval(run, ms).unref(),
  clearTimeout,
  clearInterval,
});

let running;

function quit() {
  running?.unmount();
  running = undefined;
  useStanding.setState(useStanding.getInitialState(), true);
}

afterEach(async () => {
  quit();
  onlineManager.setOnline(true);
  keychain.clear();
  databases.clear();
  await AsyncStorage.clear();
});

/** A phone with the whole app on it, and the in-memory API with one account. `fields` change that account. */
export function newPhone(fields = {}, handIns = {}) {
  const api = createFakeApi();
  const account = api.account(fields);

  /** Starts the app, after force-quitting it if it is running. Storage is kept. */
  async function launch() {
    quit();
    const App = createApp({ serverOrigin: 'https://plumbline.test', httpAdapter: api.adapter, ...handIns });
    running = render(<App />);
    await screen.findAllByRole('heading', { includeHiddenElements: true });
  }

  return {
    api,
    account,
    launch,
    /** Starts the app as a phone that signed in earlier would. */
    async launchSignedIn({ user, accessToken, refreshToken } = account) {
      quit();
      await beginSession({ user, accessToken, refreshToken });
      await launch();
    },
    async setOnline(online) {
      api.reachable = online;
      await act(async () => onlineManager.setOnline(online));
    },
  };
}

/** Presses the last control of that name, which is the one on top. */
export async function press(name, role = 'button') {
  const found = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(found.at(-1), { preventDefault() {} }));
}

export async function type(label, text) {
  const found = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(found.at(-1), text));
}

/** Opens a signed-in screen, as a link would. */
export async function visit(name, params?) {
  await act(async () => container.navigate('Main', { screen: name, params }));
}
