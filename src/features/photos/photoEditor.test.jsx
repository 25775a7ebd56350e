import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount, createOwnPhoto } from '../../../test/fixtures/account.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

const APPROVED_PHOTO = createOwnPhoto({ id: 'approved' });
const PENDING_PHOTO = createOwnPhoto({ id: 'pending', moderation: 'pending' });
const FILE_URI = 'file:///cache/picked.jpg';
const PICKED_FILE = {
  uri: FILE_URI,
  uploadPart: { uri: FILE_URI, name: 'photo', type: 'image/jpeg' },
};

const withholdResponse = () => new Promise(() => {});

async function openEditor({ photos = [APPROVED_PHOTO], responses } = {}) {
  const imagePicker = {
    pickFromLibrary: jest.fn(async () => [PICKED_FILE]),
    pickFromCamera: jest.fn(async () => [PICKED_FILE]),
    deleteFile: jest.fn(async () => {}),
  };
  const app = await renderApp({
    account: createAccount({ photos }),
    responses: { 'POST /media': PENDING_PHOTO, ...responses },
    services: { imagePicker },
  });
  await pressControl('Profile', 'tab');
  await pressControl(/^Photo 1/);
  await screen.findByRole('heading', { name: 'My photos' });
  return app;
}

async function addPhoto(sourceLabel = 'Choose from my library') {
  await pressControl('Add a photo');
  await pressControl(sourceLabel);
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('adding a photo', () => {
  it.each(['Choose from my library', 'Take a photo'])('uploads the file from "%s"', async label => {
    const { api } = await openEditor();

    await addPhoto(label);

    await findButton('Photo 2, Pending');
    expect(api.getRequests('POST /media')[0].body).toMatchObject({
      mediaType: 'photo',
      file: PICKED_FILE.uploadPart,
    });
  });

  it('limits the library selection to the number of empty slots', async () => {
    const { services } = await openEditor({ photos: [APPROVED_PHOTO, PENDING_PHOTO] });

    await addPhoto();

    expect(services.imagePicker.pickFromLibrary).toHaveBeenCalledWith(4);
  });

  it('deletes the temporary file after the upload', async () => {
    const { services } = await openEditor();

    await addPhoto();

    await waitFor(() => expect(services.imagePicker.deleteFile).toHaveBeenCalledWith(PICKED_FILE));
  });

  it('repeats a failed upload with the same clientId', async () => {
    const { api } = await openEditor({
      responses: { 'POST /media': createErrorBody('service_unavailable') },
    });
    await addPhoto();
    await findButton('Retry uploading photo 2');
    api.setResponse('POST /media', PENDING_PHOTO);

    await pressControl('Retry uploading photo 2');

    await findButton('Photo 2, Pending');
    const [firstRequest, secondRequest] = api.getRequests('POST /media');
    expect(firstRequest.body.clientId).toBeDefined();
    expect(secondRequest.body.clientId).toBe(firstRequest.body.clientId);
  });

  it('names the cause of a refused file and offers no retry', async () => {
    await openEditor({ responses: { 'POST /media': createErrorBody('image_corrupt') } });

    await addPhoto();

    await screen.findByText('This photo is damaged. Choose another one.');
    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
  });

  it('links to the system settings when the camera is blocked', async () => {
    const { services } = await openEditor();
    services.permissions.requestPermission.mockResolvedValue('blocked');
    await addPhoto('Take a photo');

    await pressControl('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(services.imagePicker.pickFromCamera).not.toHaveBeenCalled();
  });

  it('shows an error when the picker fails', async () => {
    const { services } = await openEditor();
    services.imagePicker.pickFromLibrary.mockRejectedValue(new Error('Simulated picker failure'));

    await addPhoto();

    expect(
      await screen.findByText('We couldn’t get that photo. Please try again.'),
    ).toBeOnTheScreen();
  });

  it('deletes the temporary file of a cancelled upload', async () => {
    const { services } = await openEditor({ responses: { 'POST /media': withholdResponse } });
    await addPhoto();

    await pressControl('Cancel uploading photo 2');

    expect(services.imagePicker.deleteFile).toHaveBeenCalledWith(PICKED_FILE);
  });

  it('asks before leaving discards a failed upload', async () => {
    await openEditor({ responses: { 'POST /media': createErrorBody('service_unavailable') } });
    await addPhoto();
    await findButton('Retry uploading photo 2');

    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Leave now?' })).toBeOnTheScreen();
  });

  it('deletes the temporary file when the member confirms leaving during an upload', async () => {
    const { services } = await openEditor({ responses: { 'POST /media': withholdResponse } });
    await addPhoto();
    await screen.findByRole('progressbar', { name: 'Uploading photo 2' });
    await pressControl('Back');

    await pressControl('Leave');

    await waitFor(() => expect(services.imagePicker.deleteFile).toHaveBeenCalledWith(PICKED_FILE));
  });
});

describe('reordering from the menu', () => {
  const photos = ['a', 'b', 'c'].map(id => createOwnPhoto({ id }));

  it.each([
    ['Photo 3, Approved', 'Make it my main photo', ['c', 'a', 'b']],
    ['Photo 3, Approved', 'Move earlier', ['a', 'c', 'b']],
    ['Photo 1, Main', 'Move later', ['b', 'a', 'c']],
  ])('on "%s", "%s" sends the order %j', async (tileLabel, actionLabel, photoIds) => {
    const { api } = await openEditor({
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
    const { api } = await openEditor({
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
    await openEditor({
      photos: [APPROVED_PHOTO, PENDING_PHOTO],
      responses: { 'DELETE /me/photos/pending': createAccount({ photos: [APPROVED_PHOTO] }) },
    });
    await startRemoval('Photo 2, Pending');

    await pressControl('Remove');

    expect(await screen.findByText('1 of 6')).toBeOnTheScreen();
  });

  it('warns that removing the only approved photo hides the profile', async () => {
    await openEditor({ photos: [APPROVED_PHOTO, PENDING_PHOTO] });

    await startRemoval('Photo 1, Main');

    expect(await screen.findByText(/^It’s your only approved photo/)).toBeOnTheScreen();
  });

  it('asks for another photo before the only one is removed', async () => {
    await openEditor();

    await startRemoval('Photo 1, Main');

    expect(
      await screen.findByText('Add another photo before removing this one.'),
    ).toBeOnTheScreen();
  });
});

describe('a rejected photo', () => {
  it("shows the reason and the moderator's note", async () => {
    const rejection = { moderation: 'rejected', rejectReason: 'no_face', rejectNote: 'Too dark' };

    await openEditor({ photos: [APPROVED_PHOTO, createOwnPhoto(rejection)] });

    expect(screen.getByText('Photo 2 rejected: Face not visible')).toBeOnTheScreen();
    expect(screen.getByText('Too dark')).toBeOnTheScreen();
  });
});
