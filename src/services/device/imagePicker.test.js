import ReactNativeBlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker.js';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/tmp', DocumentDir: '/Documents' },
    ls: jest.fn(async () => []),
    unlink: jest.fn(),
  },
}));

const { fs } = ReactNativeBlobUtil;
const uri = 'file:///tmp/rn_image_picker_lib_temp_1.jpg';
const ASSET = { uri, fileName: 'Salma at home.jpg', type: 'image/jpg' };

describe('imagePicker', () => {
  it('passes the options that make iOS convert HEIC', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET] });

    await imagePicker.pickFromLibrary(4);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      quality: 0.8,
      maxWidth: 2048,
      maxHeight: 2048,
      selectionLimit: 4,
    });
  });

  it('returns an upload part without the original file name', async () => {
    launchCamera.mockResolvedValue({ assets: [ASSET] });

    expect(await imagePicker.pickFromCamera()).toEqual([
      { uri, uploadPart: { uri, name: 'photo', type: 'image/jpg' } },
    ]);
  });

  it('returns at most maxCount files when the system ignores selectionLimit', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

    expect(await imagePicker.pickFromLibrary(2)).toHaveLength(2);
  });

  it('returns no file when the member cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await imagePicker.pickFromLibrary(1)).toEqual([]);
  });

  it('rejects when the library resolves with an errorCode', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(imagePicker.pickFromCamera()).rejects.toThrow('camera_unavailable');
  });

  it("deletes Android's unreported copy of the original", async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
    fs.ls.mockResolvedValueOnce([
      'rn_image_picker_lib_temp_1.jpg',
      'rn_image_picker_lib_temp_2.jpg',
      'http-cache',
    ]);

    await imagePicker.pickFromLibrary(1);

    expect(fs.unlink.mock.calls).toEqual([['/tmp/rn_image_picker_lib_temp_2.jpg']]);
  });
});
