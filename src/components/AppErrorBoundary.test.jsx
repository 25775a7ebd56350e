import { screen } from '@testing-library/react-native';
import { registerCleanup } from '../../test/cleanups.js';
import { createDiscoveryPage, createProfile } from '../../test/fixtures/discovery.js';
import { pressControl, renderApp } from '../../test/renderApp.jsx';

describe('a render error', () => {
  const renderError = new Error('Scripted render error');

  async function renderCrashedApp() {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    registerCleanup(() => consoleError.mockRestore());
    const GradientView = jest.fn(() => {
      throw renderError;
    });
    const app = await renderApp({
      services: { GradientView },
      responses: { 'GET /discovery': createDiscoveryPage([createProfile()]) },
    });
    await screen.findByRole('heading', { name: 'Something went wrong' });
    return app;
  }

  it('is sent to the crash reporter', async () => {
    const { services } = await renderCrashedApp();

    expect(services.crashReporter.recordError).toHaveBeenCalledWith(renderError);
  });

  it('leaves the member signed in after Restart', async () => {
    const { services } = await renderCrashedApp();
    services.GradientView.mockImplementation(() => null);

    await pressControl('Restart Wiama');

    expect(await screen.findByRole('button', { name: /^Salma, 27/ })).toBeOnTheScreen();
  });
});
