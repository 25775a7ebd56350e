import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { deleteOrphanedFiles, deleteTemporaryFile } from './temporaryFiles.js';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/app/cache', DocumentDir: '/app/Documents' },
    ls: jest.fn(),
    unlink: jest.fn(),
  },
}));

const { fs } = ReactNativeBlobUtil;
const EXPECTED_DIRECTORY = Platform.select({ android: '/app/cache', ios: '/app/tmp' });

describe('deleteOrphanedFiles', () => {
  it.each([
    ['selfie frame', { android: 'nitro_image_42.jpg', ios: '9B1DEB4D-3B7D.jpg' }],
    ['picked photo', { android: 'rn_image_picker_lib_temp_1.png', ios: '9B1DEB4D-3B7D.png' }],
    ['data export', { default: 'wiama-export.zip' }],
  ])('deletes a %s', async (_fileType, fileNamesByPlatform) => {
    const fileName = Platform.select(fileNamesByPlatform);
    fs.ls.mockResolvedValue([fileName]);

    await deleteOrphanedFiles();

    expect(fs.unlink).toHaveBeenCalledWith(`${EXPECTED_DIRECTORY}/${fileName}`);
  });

  it('keeps the files of other libraries', async () => {
    fs.ls.mockResolvedValue(['http-cache', 'ExponentAsset-1.ttf', 'CFNetworkDownload_1.tmp']);

    await deleteOrphanedFiles();

    expect(fs.unlink).not.toHaveBeenCalled();
  });
});

describe('deleteTemporaryFile', () => {
  it('deletes a file by its decoded path, without the scheme', async () => {
    await deleteTemporaryFile({ uri: 'file:///tmp/My%20App/1.jpg' });

    expect(fs.unlink).toHaveBeenCalledWith('/tmp/My App/1.jpg');
  });
});
