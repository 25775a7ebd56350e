import { requireNativeModule } from 'expo';
import { clipboard } from './clipboard.js';

// The library's JavaScript runs unchanged. Both native modules resolve to true.
jest.mock('expo-modules-core', () => {
  const nativeModule = { setStringAsync: jest.fn(async () => true) };
  return { ...jest.requireActual('expo-modules-core'), requireNativeModule: () => nativeModule };
});

describe('clipboard', () => {
  it('copies the text in the default format, which is plain text', async () => {
    await clipboard.copyText('0639981234');

    const { setStringAsync } = requireNativeModule('ExpoClipboard');
    expect(setStringAsync.mock.calls).toEqual([['0639981234', {}]]);
  });
});
