import { waitFor } from '@testing-library/react-native';
import { openAccount } from '@test/account';
import { buildProfile, buildSession } from '@test/factories/users';
import { Refusal } from '@test/fakes/api';
import { listColleagues } from '@/shared/api';

async function openAccountWithExpiredToken() {
  const opened = await openAccount();
  opened.account.database.setValue('unsent', 'work');
  opened.services.api.on('GET /users', ({ headers }) =>
    headers.Authorization === 'Bearer second-access-token'
      ? { items: [] }
      : Promise.reject(new Refusal(401, 'invalid_token')),
  );
  return opened;
}

async function endSessionWith(code, { services, manager }) {
  services.api.refuse('POST /auth/refresh', 401, code);
  await listColleagues({ throwOnError: false });
  await waitFor(() => expect(manager.store.getState()).toEqual({ status: 'signedOut', endCode: code }));
}

async function readUnsentWork(services, username) {
  const { account } = await openAccount({ services, profile: buildProfile(username) });
  return account.database.getValue('unsent');
}

it('keeps the tokens only in secure storage', async () => {
  const { services } = await openAccount();

  expect([...services.secureStorage.items.values()].join()).toContain('first-refresh-token');
  expect([...services.plainStorage.items.values()].join()).not.toContain('token');
});

it('refreshes once for five simultaneous 401s', async () => {
  const { services } = await openAccountWithExpiredToken();
  services.api.on('POST /auth/refresh', buildSession('second'));

  const responses = await Promise.all(Array.from({ length: 5 }, () => listColleagues()));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(services.api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['gets no answer', () => {}],
  ['gets a 503', api => api.refuse('POST /auth/refresh', 503, 'service_unavailable')],
])('keeps the session when the refresh %s', async (_outcome, prepareApi) => {
  const { services, account } = await openAccountWithExpiredToken();
  prepareApi(services.api);

  await listColleagues({ throwOnError: false });

  expect(account.session.accessToken).toBe('first-access-token');
});

it('refreshes and reconnects when the socket refuses an expired token', async () => {
  const { services, account } = await openAccount();
  const { socketServer, api } = services;
  api.on('POST /auth/refresh', buildSession('second'));
  socketServer.on('auth', ({ accessToken }) =>
    socketServer.emit(
      accessToken === 'second-access-token'
        ? { type: 'ready' }
        : { type: 'error', id: null, code: 'invalid_token' },
    ),
  );

  account.socket.disconnect();
  account.socket.connect();

  await waitFor(() => expect(account.socket.isReady).toBe(true));
});

it('keeps unsent work for the same user after expiry', async () => {
  const opened = await openAccountWithExpiredToken();

  await endSessionWith('session_expired', opened);

  expect(await readUnsentWork(opened.services, 'sara')).toBe('work');
});

it("erases the previous user's work when another user signs in", async () => {
  const opened = await openAccountWithExpiredToken();

  await endSessionWith('session_expired', opened);

  expect(await readUnsentWork(opened.services, 'omar')).toBeUndefined();
});

it.each(['login_revoked', 'account_disabled'])('erases the data after %s', async code => {
  const opened = await openAccountWithExpiredToken();

  await endSessionWith(code, opened);

  expect(await readUnsentWork(opened.services, 'sara')).toBeUndefined();
});

it('erases the tokens and the database key at sign-out, even offline', async () => {
  const { services, manager } = await openAccount();

  await manager.signOut();

  expect(services.secureStorage.items.size).toBe(0);
});

it('reaches sign-in when erasing the data fails', async () => {
  const { manager } = await openAccount({
    modules: [{ erase: jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('EBUSY')) }],
  });

  await manager.signOut();

  expect(manager.store.getState().status).toBe('signedOut');
});

describe('after a restart', () => {
  async function restartApp(changeStorage) {
    const { services, manager } = await openAccount();
    manager.closeAccount();
    await changeStorage?.(services);
    await manager.restore();
    return manager.store.getState().status;
  }

  it('opens the account without the server', async () => {
    expect(await restartApp(({ api }) => api.handlers.clear())).toBe('signedIn');
  });

  it('ignores a session that outlived an uninstall', async () => {
    expect(await restartApp(({ plainStorage }) => plainStorage.items.clear())).toBe('signedOut');
  });

  it('asks for a sign-in when the database key is lost', async () => {
    expect(await restartApp(({ secureStorage }) => secureStorage.removeItem('database-key'))).toBe(
      'signedOut',
    );
  });
});
