import { screen } from '@testing-library/react-native';
import { createAccount, createOwnPhoto } from './fixtures/account.js';
import { pressControl, renderApp } from './renderApp.jsx';

export const APPROVED_PHOTO = createOwnPhoto({ id: 'approved' });
export const PENDING_PHOTO = createOwnPhoto({ id: 'pending', moderation: 'pending' });
const FILE_URI = 'file:///cache/picked.jpg';
export const PICKED_FILE = {
  uri: FILE_URI,
  uploadPart: { uri: FILE_URI, name: 'photo', type: 'image/jpeg' },
};

/** Opens My photos with a picker that returns PICKED_FILE, which uploads as PENDING_PHOTO. */
export async function renderPhotoEditor({ photos = [APPROVED_PHOTO], responses } = {}) {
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

export function findButton(name) {
  return screen.findByRole('button', { name });
}
