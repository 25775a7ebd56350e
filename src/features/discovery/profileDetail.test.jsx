import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createMatch, createMatchPage } from '../../../test/fixtures/chat.js';
import {
  createDiscoveryPage,
  createProfile,
  scriptSwipeResponse,
} from '../../../test/fixtures/discovery.js';
import { OPTIONAL_ANSWERS } from '../../../test/fixtures/profile.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

function createPhotos(isClear) {
  return ['first', 'second'].map(id => ({ id, url: `/photos/${id}`, isClear }));
}

const SALMA = createProfile({ ...OPTIONAL_ANSWERS, photos: createPhotos(false) });
const MATCHED_SALMA = createProfile({
  photos: createPhotos(true),
  viewerAction: 'like',
  matchId: 'match-1',
});

async function openProfileDetail({ responses, ...options } = {}) {
  const app = await renderApp({
    responses: {
      'GET /discovery': createDiscoveryPage([SALMA]),
      'GET /profiles/salma': SALMA,
      'POST /swipes': scriptSwipeResponse(),
      ...responses,
    },
    ...options,
  });
  await pressControl(/^Salma, 27/);
  app.api.setResponse('GET /discovery', createDiscoveryPage([]));
  return app;
}

async function openMatchScreen() {
  const app = await openProfileDetail({
    responses: { 'POST /swipes': scriptSwipeResponse({ match: { id: 'match-1' } }) },
  });
  await waitFor(() => expect(app.api.getRequests('GET /profiles/salma')).toHaveLength(1));
  app.api.setResponse('GET /profiles/salma', MATCHED_SALMA);
  const match = createMatch({ id: 'match-1', member: { userId: 'salma' } });
  app.api.setResponse('GET /matches', createMatchPage([match]));
  await pressControl('Like');
  await screen.findByRole('heading', { name: 'It’s a match' });
  return app;
}

function waitForRequestBody(app, route, expectedBody) {
  return waitFor(() =>
    expect(app.api.getRequests(route).map(request => request.body)).toEqual([expectedBody]),
  );
}

describe('Profile detail', () => {
  it('shows every field without waiting for the server', async () => {
    await openProfileDetail({ responses: { 'GET /profiles/salma': withholdResponse } });

    await screen.findByRole('heading', { name: 'Salma, 27' });
    const missingTexts = [
      'Pharmacist · Lyon · within 5 km',
      'Close to my family, happiest in the mountains.',
      '90%',
      '10/20',
      'Practising',
      'Prays five times a day',
      'Always eats halal',
      'Marriage within a year',
      'Family',
      'Doctorate',
      'French, Arabic',
      'Morocco',
      'Never married',
      'No children',
      'Jumu’ah, then a long lunch.',
      'Go for a walk, and listen first.',
      'Stay in my region',
      'Sunni',
      'Raised Muslim',
      'Hijab',
      'Non-smoker',
      '168 cm',
      'None set',
    ].filter(text => screen.queryByText(text) === null);
    expect(missingTexts).toEqual([]);
  });

  it("agrees with the member's gender in French", async () => {
    await openProfileDetail({ locale: 'fr' });

    expect(await screen.findByText('Non-fumeuse')).toBeOnTheScreen();
  });

  it("shows the viewer's own answer to a plan to discuss", async () => {
    const account = createAccount({ profile: { marriagePlans: { location: 'abroad' } } });

    await openProfileDetail({ account });

    expect(await screen.findByText('You: Move abroad')).toBeOnTheScreen();
    expect(screen.getByText('To discuss')).toBeOnTheScreen();
  });

  it('opens the plans editor for a viewer without plans', async () => {
    await openProfileDetail();

    await pressControl(/^Add your marriage plans/);

    expect(await screen.findByText('Would you like children?')).toBeOnTheScreen();
  });

  it('sends a swipe and returns to Discover', async () => {
    const app = await openProfileDetail();

    await pressControl('Pass');

    await waitForRequestBody(app, 'POST /swipes', { toUser: 'salma', action: 'pass' });
    expect(await screen.findByText('No more profiles')).toBeOnTheScreen();
  });

  it('closes and removes the card after a block', async () => {
    await openProfileDetail({ responses: { 'POST /blocks': {} } });

    await pressControl('Block Salma');
    await pressControl('Block');

    expect(await screen.findByText('No more profiles')).toBeOnTheScreen();
  });

  it('hides a profile that the server no longer shows', async () => {
    await openProfileDetail({ responses: { 'GET /profiles/salma': createErrorBody('not_found') } });

    await screen.findByText('Profile unavailable');

    expect(screen.queryByText(/Salma/)).toBeNull();
  });

  it('removes the card of a profile that the server no longer shows', async () => {
    await openProfileDetail({ responses: { 'GET /profiles/salma': createErrorBody('not_found') } });
    await screen.findByText('Profile unavailable');

    await pressControl('Back');

    expect(await screen.findByText('No more profiles')).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  it('reports the photo that is shown', async () => {
    const app = await openProfileDetail({ responses: { 'POST /reports': { id: 'report-1' } } });
    await pressControl('Open photo 2 of 2');

    await pressControl('Report this photo');
    await pressControl('Inappropriate content');

    await waitForRequestBody(app, 'POST /reports', {
      targetUserId: 'salma',
      context: 'photo',
      refId: 'second',
      reason: 'inappropriate',
    });
  });

  it('closes together with Profile detail when the member is hidden', async () => {
    const app = await openProfileDetail();
    await pressControl('Open photo 1 of 2');
    await screen.findByText('1 of 2');
    await app.waitForSocket();

    app.sockets.emitEvent('member:hidden', { userId: 'salma' });

    expect(await screen.findByText('No more profiles')).toBeOnTheScreen();
  });
});

describe('the Match screen', () => {
  it("shows both members' clear photos", async () => {
    const app = await openMatchScreen();

    await waitFor(() => {
      const photos = screen.getAllByTestId('clear-photo', { includeHiddenElements: true });
      expect(photos.map(photo => photo.props.source.uri)).toEqual([
        `${app.url}/photos/own-photo-1`,
        `${app.url}/photos/first`,
      ]);
    });
  });

  it('names what the two members share', async () => {
    await openMatchScreen();

    expect(await screen.findByLabelText(/^What you share/)).toHaveAccessibleName(
      'What you share: Same practice, Same timeline, Family, Same prayer habits',
    );
  });

  it('returns to Discover on Keep swiping', async () => {
    await openMatchScreen();

    await pressControl('Keep swiping');

    expect(await screen.findByText('No more profiles')).toBeOnTheScreen();
  });

  it('closes when the other member ends the match', async () => {
    const app = await openMatchScreen();
    await app.waitForSocket();

    app.sockets.emitEvent('match:ended', { matchId: 'match-1', userId: 'salma' });

    expect(await screen.findByText('No more profiles')).toBeOnTheScreen();
  });
});
