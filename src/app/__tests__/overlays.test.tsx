import { act, fireEvent, screen } from '@testing-library/react-native';
import { confirmAction, Text } from '@/shared/ui';
import { renderScreen } from '@test/render';

async function openDialog() {
  await renderScreen(() => <Text>Content</Text>);
  await act(async () => void confirmAction({ title: 'Delete?', confirmLabel: 'Delete' }));
}

it('hides the screen from screen readers while a dialog is open', async () => {
  await openDialog();

  expect(screen.queryByText('Content')).toBeNull();
});

it('exposes the screen again when the dialog closes', async () => {
  await openDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
