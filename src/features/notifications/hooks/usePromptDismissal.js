import { useStoredValue } from '../../../services/session/useStoredValue.js';

/** Remembers that the member closed the prompt. `isDismissed` is undefined until it is read. */
export function usePromptDismissal() {
  const [storedValue, storeValue] = useStoredValue('isNotificationPromptDismissed');
  return {
    isDismissed: storedValue === null ? false : storedValue,
    dismissPrompt: () => storeValue(true),
  };
}
