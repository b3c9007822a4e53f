import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('Render failed');

function FailingScreen() {
  throw renderError;
}

afterEach(() => jest.restoreAllMocks());

test('reports a render error and offers a retry', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { reportError: jest.fn() };
  await renderWithProviders(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
    { services: { crashReporter } },
  );
  expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
