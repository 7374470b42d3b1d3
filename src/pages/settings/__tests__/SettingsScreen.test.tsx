import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { settingsModule, useSettingsStore } from '@/entities/settings';
import { createFakeServices } from '@test/fakes';
import { renderScreen } from '@test/render';
import { SettingsScreen } from '../SettingsScreen';

it('switches the language at once', async () => {
  await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole('tab', { name: 'العربية' }));

  expect(await screen.findByText('الإعدادات')).toBeOnTheScreen();
});

it('warns of unsent work before signing out', async () => {
  await renderScreen(SettingsScreen, { modules: [{ countUnsent: () => 2 }] });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText("2 items haven't been sent yet and will be lost.")).toBeOnTheScreen();
});

async function renderSettings(services = createFakeServices()) {
  return renderScreen(SettingsScreen, { services, modules: [settingsModule] });
}

const getSwitch = name => screen.getByRole('switch', { name });

it('turns app lock on after a confirmation', async () => {
  await renderSettings();

  fireEvent.press(getSwitch(/App lock/));

  await waitFor(() => expect(getSwitch(/App lock/)).toBeChecked());
});

it('keeps app lock on if the confirmation fails', async () => {
  const { services } = await renderSettings();
  act(() => useSettingsStore.setState({ appLock: true }));
  services.deviceSecurity.authenticate.mockResolvedValue(false);

  fireEvent.press(getSwitch(/App lock/));

  await waitFor(() => expect(services.deviceSecurity.authenticate).toHaveReturned());
  expect(getSwitch(/App lock/)).toBeChecked();
});

it('explains why a phone with no passcode cannot turn app lock on', async () => {
  const { services } = await renderSettings();
  services.deviceSecurity.getAvailability.mockResolvedValue({ biometrics: false, passcode: false });

  fireEvent.press(getSwitch(/App lock/));

  expect(await screen.findByText(/App lock needs a screen lock/)).toBeOnTheScreen();
  expect(getSwitch(/App lock/)).not.toBeChecked();
});

it('changes the lock timeout', async () => {
  await renderSettings();
  act(() => useSettingsStore.setState({ appLock: true }));

  fireEvent.press(screen.getByText('Lock after'));
  fireEvent.press(await screen.findByText('15 minutes'));

  await waitFor(() => expect(useSettingsStore.getState().lockTimeoutMin).toBe(15));
});

it('keeps a toggle over a restart', async () => {
  const { services, manager } = await renderSettings();
  fireEvent.press(getSwitch('Messages'));
  screen.unmount();
  manager.closeAccount();

  await renderSettings(services);

  expect(getSwitch('Messages')).not.toBeChecked();
});

it('restores the email toggle if the server cannot be reached', async () => {
  await renderSettings();

  fireEvent.press(getSwitch(/Email what I miss/));

  await screen.findByText(/You're offline/);
  await waitFor(() => expect(getSwitch(/Email what I miss/)).toBeChecked());
});

it("opens the phone's settings after notifications were refused", async () => {
  const services = createFakeServices();
  services.notifications.isPermitted = false;
  await services.plainStorage.setItem('notification-permission-requested', 'true');
  await renderSettings(services);

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.notifications.openSettings).toHaveBeenCalled();
});
