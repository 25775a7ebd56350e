import { BackHandler } from 'react-native';

/** react-native-web has no back button. This makes the Escape key call the app's listeners. */
export function mapEscapeToBackButton() {
  const listeners = new Set();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      // Android calls the latest listener first, until one returns true.
      [...listeners].reverse().some(listener => listener());
    }
  });
}
