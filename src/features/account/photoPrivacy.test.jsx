import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { ROTATED_TOKENS } from '../../../test/fixtures/account.js';
import {
  createMatch,
  createMatchPage,
  MATCH_ID,
  MATCHED_USER_ID,
} from '../../../test/fixtures/chat.js';
import { createDiscoveryPage, createProfile } from '../../../test/fixtures/discovery.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  countPrivateElements,
  listPhotos,
  openMyProfile,
  openPhotoViewer,
  renderPrivateApp,
  waitForPrivateContent,
} from '../../../test/renderPrivateApp.js';

const listClearUris = () => listPhotos('clear').map(photo => photo.props.source.uri);

describe('photo privacy', () => {
  const blurredProfile = createProfile({ userId: MATCHED_USER_ID });
  const profileRoute = `GET /profiles/${MATCHED_USER_ID}`;
  const beforeMatchResponses = {
    'GET /discovery': createDiscoveryPage([blurredProfile]),
    'GET /matches': createMatchPage([]),
    [profileRoute]: blurredProfile,
  };

  it('caches clear photos in memory only', async () => {
    await openPhotoViewer(await renderPrivateApp());

    const cachePolicies = listPhotos('clear').map(photo => photo.props.cachePolicy);

    expect(new Set(cachePolicies)).toEqual(new Set(['memory']));
  });

  it('blurs a photo that is not marked clear', async () => {
    await renderPrivateApp({ responses: beforeMatchResponses });

    await waitFor(() => expect(listPhotos('blurred')[0]?.props.blurRadius).toBe(25));
  });

  it('swaps the blurred photo for the clear one at a match', async () => {
    const app = await renderPrivateApp({ responses: beforeMatchResponses });
    const match = createMatch();
    await pressControl(/^Salma, 27/);
    await app.waitForSocket();
    app.api.setResponse(profileRoute, { ...blurredProfile, photos: [match.member.photo] });

    app.sockets.emitEvent('match:new', { match });

    await waitFor(() => expect(listClearUris()).toEqual([`${app.url}/photos/match-photo-1`]));
  });

  it('removes clear photos from the screen and from memory when the match ends', async () => {
    const app = await renderPrivateApp();
    await openPhotoViewer(app);
    app.api.setResponse('GET /matches', createMatchPage([]));
    app.api.setResponse(profileRoute, () => new Promise(() => {}));

    app.sockets.emitEvent('match:ended', { matchId: MATCH_ID, userId: MATCHED_USER_ID });

    await waitFor(() => expect(countPrivateElements()).toBe(0));
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  it('clears both image caches at sign-out', async () => {
    await renderPrivateApp();
    await openMyProfile();
    await pressControl('Sign out');
    await screen.findByText('Sign out?');

    await pressControl('Sign out');

    await waitFor(() => expect(Image.clearDiskCache).toHaveBeenCalled());
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  it('reloads a photo with a refreshed token after it fails to load', async () => {
    const expectedHeader = `Bearer ${ROTATED_TOKENS.accessToken}`;
    await renderPrivateApp({
      responses: {
        'POST /auth/refresh': ROTATED_TOKENS,
        'HEAD /photos/own-photo-1': ({ headers }) =>
          headers.authorization === expectedHeader ? {} : createErrorBody('unauthorized'),
      },
    });
    await openMyProfile();
    await waitForPrivateContent();

    fireEvent(listPhotos('clear')[0], 'error');

    await waitFor(() => {
      expect(listPhotos('clear')[0].props.source.headers.Authorization).toBe(expectedHeader);
    });
  });
});
