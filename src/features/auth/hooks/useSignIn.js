import { useState } from 'react';
import { reportUnexpectedError } from '../../../services/http/RequestError.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { hideToast, showErrorToast } from '../../../services/toasts.js';
import { useLateRedirectListener } from './useLateRedirectListener.js';

/** Signs in through the account provider. `status` is 'idle', 'pending' or 'failed'. */
export function useSignIn() {
  const { accountProvider, crashReporter, session } = useServices();
  const [status, setStatus] = useState('idle');

  async function runSignIn(getIdentity) {
    hideToast();
    setStatus('pending');
    try {
      // Null means that the member closed the provider's page.
      const identity = await getIdentity();
      if (identity) {
        await session.signIn(identity);
      }
      setStatus('idle');
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      showErrorToast(error.isTransient ? error : { code: 'identity_token_invalid' });
      setStatus('failed');
    }
  }

  useLateRedirectListener(url => runSignIn(() => accountProvider.completeRedirect(url)));

  return { status, startSignIn: () => runSignIn(accountProvider.requestIdentity) };
}
