import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NavigationRoot, RootProviders } from '@/app/providers';
import { AccountManager, AccountManagerContext } from '@/entities/account';
import { useAppearanceStore } from '@/shared/appearance';
import { buildProfile, buildSession } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { pressButton } from '@test/press';
import { SignInFlow } from '..';

const RESET_ROUTE = 'POST /auth/password/reset';

// With real timers, a toast would animate outside `act`.
jest.useFakeTimers();

let api;
let manager;

beforeEach(() => {
  const services = createFakeServices();
  api = services.api.on('GET /me', buildProfile());
  manager = new AccountManager(services, []);
  useAppearanceStore.setState({ language: 'en' });
  render(
    <RootProviders services={services}>
      <AccountManagerContext value={manager}>
        <NavigationRoot>
          <SignInFlow />
        </NavigationRoot>
      </AccountManagerContext>
    </RootProviders>,
  );
});

afterEach(() => act(() => manager.closeAccount()));

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitCredentials() {
  await fillField('Username or email', 'sara');
  await fillField('Password', 'palm trees at dawn');
  await pressButton('Sign in');
}

describe('signing in', () => {
  it.each([
    [401, 'invalid_credentials', /username or password is incorrect/],
    [403, 'account_disabled', /account is disabled/],
  ])('explains a %i %s', async (status, code, expectedText) => {
    api.refuse('POST /auth/login', status, code);

    await submitCredentials();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    await submitCredentials();

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });

  it('opens the account with valid credentials', async () => {
    api.on('POST /auth/login', buildSession());

    await submitCredentials();

    await waitFor(() => expect(manager.store.getState().status).toBe('signedIn'));
  });

  it('requires both fields', async () => {
    await pressButton('Sign in');

    expect(await screen.findAllByText('Fill in this field.')).toHaveLength(2);
  });

  it('explains why the previous session ended', async () => {
    act(() => manager.store.setState({ status: 'signedOut', endCode: 'account_disabled' }, true));

    expect(await screen.findByText(/account is disabled/)).toBeOnTheScreen();
  });
});

describe('entering the one-time code', () => {
  beforeEach(async () => {
    api.on('POST /auth/login', { challengeId: 'challenge', maskedEmail: 's•••@example.com' });
    await submitCredentials();
  });

  it.each([
    ['invalid_code', 'That code is incorrect.'],
    ['code_expired', /That code has expired/],
  ])('explains %s', async (code, expectedText) => {
    api.refuse('POST /auth/otp', 401, code);

    await fillField('One-time code', '123456');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('clears the field for a resent code', async () => {
    api.on('POST /auth/otp/resend', {});
    await fillField('One-time code', '123');

    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('');
  });

  it('accepts Arabic-Indic digits', async () => {
    api.on('POST /auth/otp', buildSession());

    await fillField('One-time code', '١٢٣٤٥٦');

    await waitFor(() => expect(manager.store.getState().status).toBe('signedIn'));
    expect(api.getRequests('POST /auth/otp')).toMatchObject([{ body: { code: '123456' } }]);
  });
});

describe('resetting the password', () => {
  async function submitReset(newPassword = 'palm trees at dawn') {
    api.on('POST /auth/password/forgot', {});
    await pressButton('Forgot password?');
    await fillField('Username or email', 'sara');
    await pressButton('Email me a code');
    await fillField('One-time code', '123456');
    await fillField('New password', newPassword);
    await pressButton('Save password');
  }

  it('returns to sign-in with the username', async () => {
    api.on(RESET_ROUTE, {});

    await submitReset();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.getByLabelText('Username or email')).toHaveDisplayValue('sara');
  });

  it('names the minimum length', async () => {
    await submitReset('short');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('keeps the new password after a wrong code', async () => {
    api.refuse(RESET_ROUTE, 401, 'invalid_code');

    await submitReset();

    await screen.findByText('That code is incorrect or has expired.');
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('palm trees at dawn');
  });
});
