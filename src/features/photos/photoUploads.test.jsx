import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import { createAccount, createOwnPhoto } from '../../../test/fixtures/account.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  APPROVED_PHOTO,
  findButton,
  PENDING_PHOTO,
  PICKED_FILE,
  renderPhotoEditor,
} from '../../../test/renderPhotoEditor.js';

async function addPhoto(sourceLabel = 'Choose from my library') {
  await pressControl('Add a photo');
  await pressControl(sourceLabel);
}

/** Adds a photo, and resolves to the clientId of its upload once the server has received it. */
async function startUpload({ api }) {
  await addPhoto();
  return waitFor(() => api.getRequests('POST /media')[0].body.clientId);
}

describe('adding a photo', () => {
  it.each(['Choose from my library', 'Take a photo'])('uploads the file from "%s"', async label => {
    const { api } = await renderPhotoEditor();

    await addPhoto(label);

    await findButton('Photo 2, Pending');
    expect(api.getRequests('POST /media')[0].body).toMatchObject({
      mediaType: 'photo',
      file: PICKED_FILE.uploadPart,
    });
  });

  it('limits the library selection to the number of empty slots', async () => {
    const { services } = await renderPhotoEditor({ photos: [APPROVED_PHOTO, PENDING_PHOTO] });

    await addPhoto();

    expect(services.imagePicker.pickFromLibrary).toHaveBeenCalledWith(4);
  });

  it('deletes the temporary file after the upload', async () => {
    const { services } = await renderPhotoEditor();

    await addPhoto();

    await waitFor(() => expect(services.imagePicker.deleteFile).toHaveBeenCalledWith(PICKED_FILE));
  });

  it('repeats a failed upload with the same clientId', async () => {
    const { api } = await renderPhotoEditor({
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
    await renderPhotoEditor({ responses: { 'POST /media': createErrorBody('image_corrupt') } });

    await addPhoto();

    await screen.findByText('This photo is damaged. Choose another one.');
    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
  });

  it('links to the system settings when the camera is blocked', async () => {
    const { services } = await renderPhotoEditor();
    services.permissions.requestPermission.mockResolvedValue('blocked');
    await addPhoto('Take a photo');

    await pressControl('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(services.imagePicker.pickFromCamera).not.toHaveBeenCalled();
  });

  it('shows an error when the picker fails', async () => {
    const { services } = await renderPhotoEditor();
    services.imagePicker.pickFromLibrary.mockRejectedValue(new Error('Simulated picker failure'));

    await addPhoto();

    expect(
      await screen.findByText('We couldn’t get that photo. Please try again.'),
    ).toBeOnTheScreen();
  });

  it('deletes the temporary file of a cancelled upload', async () => {
    const { services } = await renderPhotoEditor({
      responses: { 'POST /media': withholdResponse },
    });
    await addPhoto();

    await pressControl('Cancel uploading photo 2');

    expect(services.imagePicker.deleteFile).toHaveBeenCalledWith(PICKED_FILE);
  });

  it('asks before leaving discards a failed upload', async () => {
    await renderPhotoEditor({
      responses: { 'POST /media': createErrorBody('service_unavailable') },
    });
    await addPhoto();
    await findButton('Retry uploading photo 2');

    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Leave now?' })).toBeOnTheScreen();
  });

  it('deletes the temporary file when the member confirms leaving during an upload', async () => {
    const { services } = await renderPhotoEditor({
      responses: { 'POST /media': withholdResponse },
    });
    await addPhoto();
    await screen.findByRole('progressbar', { name: 'Uploading photo 2' });
    await pressControl('Back');

    await pressControl('Leave');

    await waitFor(() => expect(services.imagePicker.deleteFile).toHaveBeenCalledWith(PICKED_FILE));
  });
});

describe('an upload whose response is lost', () => {
  it('is replaced by its photo when the account reloads', async () => {
    const photos = ['a', 'b', 'c', 'd', 'e'].map(id => createOwnPhoto({ id }));
    const responses = { 'POST /media': createErrorBody('service_unavailable') };
    const app = await renderPhotoEditor({ photos, responses });
    await app.waitForSocket();
    const clientId = await startUpload(app);
    await findButton('Retry uploading photo 6');
    const storedPhotos = [...photos, { ...PENDING_PHOTO, clientId }];
    app.api.setResponse('GET /me', createAccount({ photos: storedPhotos }));

    app.sockets.emitEvent('account:changed', {});

    await findButton('Photo 6, Pending');
    expect(screen.queryAllByRole('button', { name: /uploading photo/ }).length).toBe(0);
  });
});

describe('a cancelled upload', () => {
  async function startPendingUpload() {
    const app = await renderPhotoEditor({ responses: { 'POST /media': withholdResponse } });
    const handleCancellation = jest.fn(() => ({}));
    app.api.setResponse(`DELETE /me/uploads/${await startUpload(app)}`, handleCancellation);
    return { app, handleCancellation };
  }

  it('is undone on the server after the cross', async () => {
    const { handleCancellation } = await startPendingUpload();

    await pressControl('Cancel uploading photo 2');

    await waitFor(() => expect(handleCancellation).toHaveBeenCalledTimes(1));
  });

  it('is undone on the server after Leave', async () => {
    const { handleCancellation } = await startPendingUpload();
    await pressControl('Back');

    await pressControl('Leave');

    await waitFor(() => expect(handleCancellation).toHaveBeenCalledTimes(1));
  });

  it('is undone after a restart if the phone was offline', async () => {
    const { app, handleCancellation } = await startPendingUpload();
    app.setOnline(false);
    await pressControl('Cancel uploading photo 2');
    await app.restartApp();

    app.setOnline(true);

    await waitFor(() => expect(handleCancellation).toHaveBeenCalledTimes(1));
  });

  it('is undone by a second request if the first fails', async () => {
    const { handleCancellation } = await startPendingUpload();
    handleCancellation.mockReturnValueOnce(createErrorBody('service_unavailable'));

    await pressControl('Cancel uploading photo 2');

    await waitFor(() => expect(handleCancellation).toHaveBeenCalledTimes(2));
  });
});
