import { cleanup } from '@testing-library/react-native';
import { AccountManager } from '@/entities/account';
import { useAppearanceStore } from '@/shared/appearance';
import { buildProfile, buildSession } from './factories/users';
import { createFakeServices } from './fakes';

const openManagers = [];

// As in the app, the screens unmount before their account closes.
afterEach(() => {
  cleanup();
  openManagers.splice(0).forEach(manager => manager.closeAccount());
});

/** Signs in without any screen. Passing the same `services` again is a restart of the app. */
export async function openAccount({
  services = createFakeServices(),
  modules = [],
  profile = buildProfile(),
  language = 'en',
} = {}) {
  useAppearanceStore.setState({ language, theme: 'light' });
  services.api.on('GET /me', { ...profile, locale: language });
  const manager = new AccountManager(services, modules);
  openManagers.push(manager);
  await manager.signIn(buildSession());
  return { services, manager, account: manager.store.getState().account };
}
