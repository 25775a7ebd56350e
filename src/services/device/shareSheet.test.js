import { shareSheet } from './shareSheet.js';

const mockShowSheet = jest.fn();

// React Native's Share runs unchanged. Only iOS reports a dismissal, which this mock does.
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  showShareActionSheetWithOptions({ message }, _onFailure, onSuccess) {
    mockShowSheet(message);
    onSuccess(false, null);
  },
}));
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  async share({ message }) {
    mockShowSheet(message);
    return { action: 'sharedAction' };
  },
}));

describe('shareSheet', () => {
  it("passes the text to the system's sheet", async () => {
    await shareSheet.shareText('Code 1234');

    expect(mockShowSheet.mock.calls).toEqual([['Code 1234']]);
  });
});
