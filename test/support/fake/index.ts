import { randomUUID } from 'node:crypto';
import { ACCOUNT_HEADER } from '@domain/accounts/headers';
import { preferencesSchema, profileSchema } from '@domain/accounts/user';
import { addRecordRoutes } from './records';
import { checked, Refused } from './refused';

export const FAKE_PASSWORD = 'a long test phrase';
const BODY_LIMIT_BYTES = 256 * 1024;

const signInNeeded = () => new Refused(401, 'sign_in_needed', 'Sign in again to carry on.');

const newUser = (fields) => ({
  id: randomUUID(),
  email: `${randomUUID()}@plumbline.test`,
  name: 'Test Clinician',
  profession: 'ot',
  region: 'AU-NSW',
  registrationNo: null,
  role: 'clinician',
  dealerStatus: 'none',
  dealerId: null,
  businessNumber: null,
  dealerReason: null,
  biometricEnabled: false,
  notifyTopics: ['webinar', 'update', 'trial'],
  cpdTargetHours: null,
  cpdYearStartMonth: null,
  createdAt: new Date().toISOString(),
  deletionRequestedAt: null,
  ...fields,
});

/** The API in memory: accounts and the six collections. A test adds any other route with `route`. */
export function createFakeApi() {
  const routes = [];
  const users = [];
  const accessTokens = new Map();
  const refreshTokens = new Map();

  /** `answer({ user, params, query, body, headers })` gives the reply's JSON. A later route hides an earlier one. */
  function route(method, path, answer) {
    routes.unshift({ method, pattern: new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`), answer });
  }

  function grant(user) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    accessTokens.set(tokens.accessToken, user);
    refreshTokens.set(tokens.refreshToken, user);
    return { ...tokens, user };
  }

  async function answer({ method, url, params, headers: given, data }, headers) {
    const [path, search] = url.split('?');
    const found = routes.find((one) => one.method === method.toUpperCase() && one.pattern.test(path));
    if (!found) throw new Refused(404, 'not_found', 'That address was not found.');
    const user = accessTokens.get(given.authorization?.replace('Bearer ', ''));
    if (!path.startsWith('/auth/') && (!user || (given[ACCOUNT_HEADER] ?? user.id) !== user.id))
      throw signInNeeded();
    if (Buffer.byteLength(data ?? '') > BODY_LIMIT_BYTES)
      throw new Refused(413, 'too_large', 'That is larger than the limit.');
    const query = Object.fromEntries(
      [...new URLSearchParams(search), ...Object.entries(params ?? {})].filter(([, value]) => value != null),
    );
    const body = data ? JSON.parse(data) : undefined;
    return found.answer({ user, params: found.pattern.exec(path).groups ?? {}, query, body, headers });
  }

  async function reply(config) {
    const headers = { 'content-type': 'application/json' };
    try {
      return { config, headers, status: 200, data: JSON.stringify((await answer(config, headers)) ?? null) };
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      return { config, headers, status: error.status, data: JSON.stringify(error.body) };
    }
  }

  route('POST', '/auth/signin', ({ body }) => {
    const user = users.find(({ email }) => email === body.email);
    if (!user || body.password !== FAKE_PASSWORD)
      throw new Refused(401, 'wrong_credentials', 'That email address and password do not match.');
    return grant(user);
  });
  route('POST', '/auth/refresh', ({ body }) => {
    if (!refreshTokens.has(body.refreshToken)) throw signInNeeded();
    return grant(refreshTokens.get(body.refreshToken));
  });
  route('POST', '/auth/signout', ({ body }) => void refreshTokens.delete(body.refreshToken));
  route('GET', '/me', ({ user }) => user);
  route('PUT', '/me', ({ user, body }) => Object.assign(user, checked(profileSchema, body)));
  route('PATCH', '/me', ({ user, body }) => Object.assign(user, checked(preferencesSchema, body)));
  addRecordRoutes(route, () => new Date());

  const fake = {
    route,
    /** While false, the app's calls get no answer. A test's own calls still do. */
    reachable: true,
    /** For `createApp({ httpAdapter })`. */
    adapter: (config) => (fake.reachable ? reply(config) : Promise.reject(new Error('Network Error'))),
    endSessions() {
      accessTokens.clear();
      refreshTokens.clear();
    },
    /** A new signed-in user, with the same calls as `startApi().account()` gives. */
    account(fields = {}) {
      const user = newUser(fields);
      users.push(user);
      const call = (method) => async (url, body?) => {
        const headers = { authorization: `Bearer ${grant(user).accessToken}` };
        const { status, data, ...rest } = await reply({
          method,
          url,
          headers,
          data: body && JSON.stringify(body),
        });
        return { statusCode: status, headers: rest.headers, body: data, json: () => JSON.parse(data) };
      };
      return {
        ...grant(user),
        get: call('get'),
        put: call('put'),
        post: call('post'),
        delete: call('delete'),
      };
    },
  };
  return fake;
}
