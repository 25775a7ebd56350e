import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createDiscoveryPage, createProfile } from '../../../test/fixtures/discovery.js';
import { createBlock, createPastMatch, REPORT } from '../../../test/fixtures/safety.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

const NOTE_LABEL = 'Anything to add? (optional)';

const getBodies = (app, route) => app.api.getRequests(route).map(request => request.body);

async function openProfileSheet(buttonName, responses) {
  const app = await renderApp({
    responses: {
      'GET /discovery': createDiscoveryPage([createProfile()]),
      'GET /profiles/salma': createProfile(),
      'POST /reports': REPORT,
      ...responses,
    },
  });
  await pressControl(/^Salma/);
  await pressControl(buttonName);
  app.api.setResponse('GET /discovery', createDiscoveryPage([]));
  return app;
}

async function typeReportNote(note, noteResponse = {}) {
  const app = await openProfileSheet('Report Salma', { 'PATCH /reports/report-1': noteResponse });
  await pressControl('Fake profile');
  fireEvent.changeText(await screen.findByLabelText(NOTE_LABEL), note);
  return app;
}

async function openSettingsRow(rowName, responses) {
  const app = await renderApp({ responses });
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl(rowName);
  return app;
}

describe('Report sheet', () => {
  it('shows the effects of a report before a reason is chosen', async () => {
    await openProfileSheet('Report Salma');

    expect(
      await screen.findByText(/^Salma won’t be told.*any match ends for good/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Fake profile', 'fake'],
    ['Minor or child at risk', 'underage'],
  ])('sends the report with one tap on %s', async (label, reason) => {
    const app = await openProfileSheet('Report Salma');

    await pressControl(label);

    await screen.findByText('Thank you for telling us');
    expect(getBodies(app, 'POST /reports')).toEqual([
      { targetUserId: 'salma', context: 'profile', reason },
    ]);
  });

  it('removes the reported member from Discover', async () => {
    await openProfileSheet('Report Salma');

    await pressControl('Fake profile');
    await pressControl('Done');

    expect(await screen.findByText('No more profiles')).toBeOnTheScreen();
  });

  it('disables its reasons offline', async () => {
    const app = await openProfileSheet('Report Salma');

    app.setOnline(false);

    expect(await screen.findByRole('button', { name: 'Scam' })).toBeDisabled();
  });

  it('sends the report on Retry after a failure', async () => {
    const app = await openProfileSheet('Report Salma', {
      'POST /reports': createErrorBody('internal_error'),
    });
    await pressControl('Scam');
    await screen.findByRole('button', { name: 'Retry' });
    app.api.setResponse('POST /reports', REPORT);

    await pressControl('Retry');

    expect(await screen.findByText('Thank you for telling us')).toBeOnTheScreen();
  });
});

describe('Report note', () => {
  it('is sent trimmed', async () => {
    const app = await typeReportNote(' Stolen photos ');

    await pressControl('Send note');

    await screen.findByText('No more profiles');
    expect(getBodies(app, 'PATCH /reports/report-1')).toEqual([{ note: 'Stolen photos' }]);
  });

  it('shows an error beside a note of 501 characters', async () => {
    await typeReportNote('a'.repeat(501));

    await pressControl('Send note');

    expect(await screen.findByText('This is too long. Please shorten it.')).toBeOnTheScreen();
  });

  it('is kept after a failed request', async () => {
    await typeReportNote('Stolen photos', createErrorBody('internal_error'));

    await pressControl('Send note');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Stolen photos');
  });
});

describe('Block sheet', () => {
  it('blocks the member and removes the card from Discover', async () => {
    const app = await openProfileSheet('Block Salma', { 'POST /blocks': { blockedId: 'salma' } });

    await pressControl('Block');

    await screen.findByText('No more profiles');
    expect(getBodies(app, 'POST /blocks')).toEqual([{ blockedId: 'salma' }]);
  });

  it('shows no error once the socket confirms a block whose response was lost', async () => {
    const responses = { 'POST /blocks': createErrorBody('service_unavailable') };
    const app = await openProfileSheet('Block Salma', responses);
    await app.waitForSocket();
    await pressControl('Block');
    await screen.findByText('Retry');

    app.sockets.emitEvent('member:hidden', { userId: 'salma' });

    await screen.findByText('No more profiles');
    expect(screen.queryAllByText(/^Wiama is briefly unavailable/).length).toBe(0);
  });
});

describe('Blocked members', () => {
  it('removes an unblocked member from the list', async () => {
    const app = await openSettingsRow('Blocked members', {
      'GET /blocks': { blocks: [createBlock()], nextCursor: null },
      'DELETE /blocks/salma': {},
    });
    await pressControl('Unblock Salma');
    app.api.setResponse('GET /blocks', { blocks: [], nextCursor: null });

    await pressControl('Unblock');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });

  it('removes a member whose unblock succeeded without a response', async () => {
    const app = await openSettingsRow('Blocked members', {
      'GET /blocks': { blocks: [createBlock()], nextCursor: null },
      'DELETE /blocks/salma': createErrorBody('service_unavailable'),
    });
    await pressControl('Unblock Salma');
    app.api.setResponse('GET /blocks', { blocks: [], nextCursor: null });

    await pressControl('Unblock');

    await screen.findByText('You unblocked Salma.');
    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const firstPage = { blocks: [createBlock()], nextCursor: 'page-2' };
    const lastPage = {
      blocks: [createBlock({ blockedId: 'ines', firstName: 'Inès' })],
      nextCursor: null,
    };
    await openSettingsRow('Blocked members', {
      'GET /blocks': ({ query }) => (query.cursor === 'page-2' ? lastPage : firstPage),
    });

    fireEvent(await screen.findByTestId('paged-list'), 'endReached');

    expect(await screen.findByText('Inès')).toBeOnTheScreen();
  });
});

describe('Past matches', () => {
  function openPastMatches(overrides) {
    return openSettingsRow('Report a past match', {
      'GET /me/past-matches': { pastMatches: [createPastMatch(overrides)], nextCursor: null },
      'POST /reports': REPORT,
    });
  }

  it('reports a member who has deleted the account', async () => {
    const app = await openPastMatches({ firstName: null });

    await pressControl('Report Former member');
    await pressControl('Harassment');

    await screen.findByText('Thank you for telling us');
    expect(getBodies(app, 'POST /reports')).toEqual([
      { targetUserId: 'salma', context: 'profile', reason: 'harassment' },
    ]);
  });

  it('offers no second report', async () => {
    await openPastMatches({ isReported: true });

    await screen.findByText('Reported');
    expect(screen.queryByRole('button', { name: 'Report Salma' })).toBeNull();
  });
});

describe('Suspended', () => {
  const account = createAccount({
    user: { status: 'suspended', suspensionReason: 'scam', suspensionNote: 'Demandes d’argent' },
  });

  it("shows the reason in the member's language, with the note", async () => {
    await renderApp({ account, locale: 'fr' });

    expect(await screen.findByText('Arnaque\nDemandes d’argent')).toBeOnTheScreen();
  });

  it('shows the support address', async () => {
    await renderApp({ account });

    expect(await screen.findByRole('button', { name: /, \S+@\S+$/ })).toBeOnTheScreen();
  });

  it('signs out', async () => {
    await renderApp({ account });
    await pressControl('Sign out');
    await screen.findByText('Sign out?');

    await pressControl('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
