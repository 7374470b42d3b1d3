import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderScreen } from '@test/render';
import { LicensesScreen } from '../LicensesScreen';

it('explains a licence link that no app opens', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await renderScreen(LicensesScreen);

  fireEvent.press(screen.getByText('Pixelarticons'));

  expect(await screen.findByText('No app on this phone opens this link.')).toBeOnTheScreen();
});
