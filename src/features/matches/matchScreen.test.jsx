import { screen } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createNotification } from '../../../test/fixtures/notifications.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { renderDiscover, SALMA } from '../../../test/renderDiscover.js';

describe('the Match screen', () => {
  it('hides the error of a like whose response was lost', async () => {
    const app = await renderDiscover({
      responses: {
        'POST /swipes': createErrorBody('internal_error'),
        'GET /profiles/salma': SALMA,
      },
    });
    await app.waitForSocket();
    await pressControl('Like');
    await screen.findByRole('button', { name: 'Retry' });

    const notification = createNotification({ type: 'match', matchId: 'match-1', userId: 'salma' });
    app.sockets.emitEvent('notification:new', notification);

    await screen.findByText('It’s a match');
    expect(screen.queryAllByText(/^We couldn’t confirm/).length).toBe(0);
  });
});
