import { useServices } from '../../../services/ServicesProvider.jsx';
import { showErrorToast } from '../../../services/toasts.js';

/** Returns the handler for a member's action that the database failed to store, as on a full disk. */
export function useWriteErrorHandler() {
  const { crashReporter } = useServices();
  return error => {
    crashReporter.recordError(error);
    showErrorToast(error);
  };
}
