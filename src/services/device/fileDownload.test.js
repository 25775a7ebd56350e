import { PermissionsAndroid, Platform, Share } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { fileDownload } from './fileDownload.js';

const mockFetch = jest.fn();
jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/Documents' },
    exists: jest.fn(async () => true),
    unlink: jest.fn(),
  },
  MediaCollection: { copyToMediaStore: jest.fn() },
}));

const { fs, MediaCollection } = ReactNativeBlobUtil;
const FILE = {
  url: 'https://api.wiama.example/me/export/file',
  headers: { Authorization: 'Bearer access-token' },
  fileName: 'export.zip',
  mimeType: 'application/zip',
  isCancelled: () => false,
};

function setPlatform(operatingSystem, version) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  setPlatform('android', 29);
  mockFetch.mockResolvedValue({ info: () => ({ status: 200 }) });
});

describe('fileDownload.saveFile', () => {
  it('sends the headers with the request', async () => {
    await fileDownload.saveFile(FILE);

    expect(mockFetch).toHaveBeenCalledWith('GET', FILE.url, FILE.headers);
  });

  it('copies the file to Downloads on Android', async () => {
    await fileDownload.saveFile(FILE);

    expect(MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
      { name: 'export.zip', parentFolder: '', mimeType: 'application/zip' },
      'Download',
      '/cache/export.zip',
    );
  });

  it('deletes the temporary file', async () => {
    await fileDownload.saveFile(FILE);

    expect(fs.unlink).toHaveBeenCalledWith('/cache/export.zip');
  });

  it('resolves to denied when API level 28 refuses the storage permission', async () => {
    setPlatform('android', 28);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');

    expect(await fileDownload.saveFile(FILE)).toBe('denied');
  });

  it.each([
    ['sharedAction', 'shared'],
    ['dismissedAction', 'cancelled'],
  ])('maps the iOS share action %s to %s', async (action, expectedResult) => {
    setPlatform('ios', '18.0');
    jest.spyOn(Share, 'share').mockResolvedValue({ action });

    expect(await fileDownload.saveFile(FILE)).toBe(expectedResult);
    expect(Share.share).toHaveBeenCalledWith({ url: 'file:///tmp/export.zip' });
  });

  it('opens no share sheet when isCancelled returns true after the download', async () => {
    setPlatform('ios', '18.0');
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    expect(await fileDownload.saveFile({ ...FILE, isCancelled: () => true })).toBe('cancelled');
    expect(Share.share).not.toHaveBeenCalled();
  });

  it('saves nothing when the response has an error status', async () => {
    mockFetch.mockResolvedValue({ info: () => ({ status: 410 }) });

    await expect(fileDownload.saveFile(FILE)).rejects.toThrow('status 410');

    expect(MediaCollection.copyToMediaStore).not.toHaveBeenCalled();
  });

  it('rejects with network_error when the connection fails before a file exists', async () => {
    mockFetch.mockRejectedValue(new Error('Unable to resolve host'));
    fs.exists.mockResolvedValueOnce(false);

    await expect(fileDownload.saveFile(FILE)).rejects.toMatchObject({ code: 'network_error' });
    expect(fs.unlink).not.toHaveBeenCalled();
  });
});
