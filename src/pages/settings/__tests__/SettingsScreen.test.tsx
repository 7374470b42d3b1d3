import { fireEvent, screen } from '@testing-library/react-native';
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
