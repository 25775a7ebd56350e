import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { getDefaultCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { camera } from './camera.jsx';

jest.mock('react-native-blob-util', () => ({ fs: {} }));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

// A Photo has the sensor's landscape size, and its Image the upright size. Paths have no scheme.
function renderCameraView() {
  const resizedImage = {
    saveToTemporaryFileAsync: jest.fn(async () => '/tmp/1.jpg'),
    dispose: jest.fn(),
  };
  const image = {
    width: 1440,
    height: 1920,
    resizeAsync: jest.fn(async () => resizedImage),
    dispose: jest.fn(),
  };
  const photo = {
    width: 1920,
    height: 1440,
    isMirrored: true,
    toImageAsync: async () => image,
    dispose: jest.fn(),
  };
  const capturePhoto = jest.fn(async () => photo);
  usePhotoOutput.mockReturnValue({ capturePhoto });

  const ref = createRef();
  const onReadyChange = jest.fn();
  render(<camera.CameraView ref={ref} isActive onReadyChange={onReadyChange} />);

  const countDisposals = () =>
    [photo, image, resizedImage].map(({ dispose }) => dispose.mock.calls.length);
  return { ...ref.current, capturePhoto, image, resizedImage, onReadyChange, countDisposals };
}

describe('camera.CameraView', () => {
  it("draws the front camera inside the app's window", () => {
    renderCameraView();

    expect(screen.root.props).toMatchObject({ device: 'front', implementationMode: 'compatible' });
  });

  it.each([
    ['started', true],
    ['stopped', false],
    ['interruptionStarted', false],
    ['interruptionEnded', true],
  ])('reports the event %s as readiness %s', (eventName, expectedReadiness) => {
    const { onReadyChange } = renderCameraView();

    fireEvent(screen.root, eventName);

    expect(onReadyChange).toHaveBeenCalledWith(expectedReadiness);
  });

  it('captures a frame with a file URI and its mirroring', async () => {
    const { captureFrame } = renderCameraView();

    expect(await captureFrame()).toEqual({
      uri: 'file:///tmp/1.jpg',
      uploadPart: { uri: 'file:///tmp/1.jpg', name: 'frame.jpg', type: 'image/jpeg' },
      width: 960,
      isMirrored: true,
    });
  });

  it('captures without flash or shutter sound', async () => {
    const { captureFrame, capturePhoto } = renderCameraView();

    await captureFrame();

    expect(capturePhoto).toHaveBeenCalledWith({ flashMode: 'off', enableShutterSound: false }, {});
  });

  it('shrinks the upright image to 1280 pixels, keeping its aspect ratio', async () => {
    const { captureFrame, image } = renderCameraView();

    await captureFrame();

    expect(image.resizeAsync).toHaveBeenCalledWith(960, 1280);
  });

  it('redraws an image that needs no shrinking, to rotate its pixels on iOS', async () => {
    const { captureFrame, image } = renderCameraView();
    Object.assign(image, { width: 480, height: 640 });

    await captureFrame();

    expect(image.resizeAsync).toHaveBeenCalledWith(480, 640);
  });

  it('disposes of the photo and both images after a capture', async () => {
    const { captureFrame, countDisposals } = renderCameraView();

    await captureFrame();

    expect(countDisposals()).toEqual([1, 1, 1]);
  });

  it('disposes of the photo and both images when saving fails', async () => {
    const { captureFrame, resizedImage, countDisposals } = renderCameraView();
    resizedImage.saveToTemporaryFileAsync.mockRejectedValue(new Error('No space left on device'));

    await expect(captureFrame()).rejects.toThrow('No space left on device');

    expect(countDisposals()).toEqual([1, 1, 1]);
  });
});

describe('camera', () => {
  it.each([
    [{ id: '1', position: 'front' }, true],
    [undefined, false],
  ])('maps the default front device %j to hasFrontCamera %s', async (device, expectedResult) => {
    getDefaultCameraDevice.mockResolvedValue(device);

    expect(await camera.hasFrontCamera()).toBe(expectedResult);
  });
});
