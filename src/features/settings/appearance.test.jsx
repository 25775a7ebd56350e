import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

const LIGHT_BACKGROUND = { backgroundColor: '#FFFFFF' };
const DARK_BACKGROUND = { backgroundColor: '#150E19' };

async function openSettings({ systemScheme = 'light', storedValue } = {}) {
  useColorScheme.mockReturnValue(systemScheme);
  if (storedValue) {
    await AsyncStorage.setItem('settings:appearance', storedValue);
  }
  const nativeAppearance = { setColorScheme: jest.fn() };
  await renderApp({ services: { nativeAppearance } });
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  return { nativeAppearance };
}

async function selectAppearance(label) {
  await pressControl(/^Appearance/);
  await pressControl(label, 'radio');
  await screen.findByRole('button', { name: `Appearance, ${label}` });
}

afterEach(() => useColorScheme.mockReturnValue('light'));

describe('Appearance', () => {
  it("follows the system's colour scheme by default", async () => {
    await openSettings({ systemScheme: 'dark' });

    expect(screen.getByTestId('root-view')).toHaveStyle(DARK_BACKGROUND);
  });

  it("prefers the stored setting to the system's at launch", async () => {
    await openSettings({ systemScheme: 'dark', storedValue: 'light' });

    expect(screen.getByTestId('root-view')).toHaveStyle(LIGHT_BACKGROUND);
  });

  it('follows the system when the stored value is unknown', async () => {
    await openSettings({ systemScheme: 'dark', storedValue: 'sepia' });

    expect(screen.getByTestId('root-view')).toHaveStyle(DARK_BACKGROUND);
  });

  it('draws a light status bar in the dark palette', async () => {
    await openSettings({ storedValue: 'dark' });

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('applies a selection at once', async () => {
    await openSettings();

    await selectAppearance('Dark');

    expect(screen.getByTestId('root-view')).toHaveStyle(DARK_BACKGROUND);
  });

  it('stores a selection on the phone', async () => {
    await openSettings();

    await selectAppearance('Dark');

    expect(await AsyncStorage.getItem('settings:appearance')).toBe('dark');
  });

  it.each([
    ['Light', 'light'],
    ['System', 'unspecified'],
  ])('passes %s to the native views as %s', async (label, expectedScheme) => {
    const { nativeAppearance } = await openSettings({ storedValue: 'dark' });

    await selectAppearance(label);

    expect(nativeAppearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  it('shows an error when the selection cannot be stored', async () => {
    await openSettings();
    await pressControl(/^Appearance/);
    const darkOption = await screen.findByRole('radio', { name: 'Dark' });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));

    fireEvent.press(darkOption);

    expect(
      await screen.findByText('Your choice couldn’t be saved on this phone.'),
    ).toBeOnTheScreen();
  });
});
