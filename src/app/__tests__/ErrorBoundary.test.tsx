import { render, screen } from '@testing-library/react-native';
import { useAppearanceStore } from '@/shared/appearance';
import { ErrorBoundary } from '../ErrorBoundary';

it('reports a render error and offers to try again', () => {
  const error = new Error('Render failed');
  const reportError = jest.fn();
  function BrokenScreen() {
    throw error;
  }
  useAppearanceStore.setState({ language: 'en' });
  jest.spyOn(console, 'error').mockImplementation(() => {});

  render(
    <ErrorBoundary onError={reportError}>
      <BrokenScreen />
    </ErrorBoundary>,
  );

  expect(reportError).toHaveBeenCalledWith(error);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
