import { useImperativeHandle } from 'react';
import { useScreenLock } from '../screenLock.jsx';

/**
 * Binds a form to `mutation`, a result of useApiMutation. The screen is locked while the mutation
 * is pending, and Retry calls the latest `submitForm`, so it sends the values that are on screen.
 */
export function useFormSubmission(mutation, submitForm) {
  useScreenLock(mutation.isPending);
  useImperativeHandle(mutation.submitFormRef, () => submitForm);
}
