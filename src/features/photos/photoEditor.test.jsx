import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import { createAccount, createOwnPhoto } from '../../../test/fixtures/account.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  APPROVED_PHOTO,
  findButton,
  PENDING_PHOTO,
  renderPhotoEditor,
} from '../../../test/renderPhotoEditor.js';

describe('reordering from the menu', () => {
  const photos = ['a', 'b', 'c'].map(id => createOwnPhoto({ id }));

  it.each([
    ['Photo 3, Approved', 'Make it my main photo', ['c', 'a', 'b']],
    ['Photo 3, Approved', 'Move earlier', ['a', 'c', 'b']],
    ['Photo 1, Main', 'Move later', ['b', 'a', 'c']],
  ])('on "%s", "%s" sends the order %j', async (tileLabel, actionLabel, photoIds) => {
    const { api } = await renderPhotoEditor({
      photos,
      responses: { 'PUT /me/photos/order': withholdResponse },
    });
    await pressControl(tileLabel);

    await pressControl(actionLabel);

    await waitFor(() =>
      expect(api.getRequests('PUT /me/photos/order')).toMatchObject([{ body: { photoIds } }]),
    );
  });

  it.each([
    ['shows the new order before the response', withholdResponse, 'Photo 1, Pending'],
    ['restores the order after a failure', createErrorBody('internal_error'), 'Photo 2, Pending'],
  ])('%s', async (_title, response, expectedLabel) => {
    const { api } = await renderPhotoEditor({
      photos: [APPROVED_PHOTO, PENDING_PHOTO],
      responses: { 'PUT /me/photos/order': response },
    });
    await pressControl('Photo 2, Pending');

    await pressControl('Move earlier');

    await waitFor(() => expect(api.getRequests('PUT /me/photos/order')).toHaveLength(1));
    expect(await findButton(expectedLabel)).toBeOnTheScreen();
  });
});

describe('removing a photo', () => {
  async function startRemoval(tileLabel) {
    await pressControl(tileLabel);
    await pressControl('Remove photo');
  }

  it('removes the photo after a confirmation', async () => {
    await renderPhotoEditor({
      photos: [APPROVED_PHOTO, PENDING_PHOTO],
      responses: { 'DELETE /me/photos/pending': createAccount({ photos: [APPROVED_PHOTO] }) },
    });
    await startRemoval('Photo 2, Pending');

    await pressControl('Remove');

    expect(await screen.findByText('1 of 6')).toBeOnTheScreen();
  });

  it('warns that removing the only approved photo hides the profile', async () => {
    await renderPhotoEditor({ photos: [APPROVED_PHOTO, PENDING_PHOTO] });

    await startRemoval('Photo 1, Main');

    expect(await screen.findByText(/^It’s your only approved photo/)).toBeOnTheScreen();
  });

  it('asks for another photo before the only one is removed', async () => {
    await renderPhotoEditor();

    await startRemoval('Photo 1, Main');

    expect(
      await screen.findByText('Add another photo before removing this one.'),
    ).toBeOnTheScreen();
  });
});

describe('a rejected photo', () => {
  it("shows the reason and the moderator's note", async () => {
    const rejection = { moderation: 'rejected', rejectReason: 'no_face', rejectNote: 'Too dark' };

    await renderPhotoEditor({ photos: [APPROVED_PHOTO, createOwnPhoto(rejection)] });

    expect(screen.getByText('Photo 2 rejected: Face not visible')).toBeOnTheScreen();
    expect(screen.getByText('Too dark')).toBeOnTheScreen();
  });
});

describe('an offline editor', () => {
  it.each(['Move earlier', 'Remove photo'])('disables "%s"', async name => {
    const app = await renderPhotoEditor({ photos: [APPROVED_PHOTO, PENDING_PHOTO] });
    app.setOnline(false);

    await pressControl('Photo 2, Pending');

    expect(await findButton(name)).toBeDisabled();
  });

  it('disables the confirmation of a removal', async () => {
    const rejectedPhoto = createOwnPhoto({ moderation: 'rejected', rejectReason: 'no_face' });
    const app = await renderPhotoEditor({ photos: [APPROVED_PHOTO, rejectedPhoto] });
    app.setOnline(false);

    await pressControl('Remove photo 2');

    expect(await findButton('Remove')).toBeDisabled();
  });
});
