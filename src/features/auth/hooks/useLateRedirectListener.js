import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../services/ServicesProvider.jsx';

/** Calls `listener(url)` for a sign-in redirect that is still to complete, also an earlier one. */
export function useLateRedirectListener(listener) {
  const { accountProvider, crashReporter } = useServices();
  const handleRedirect = useEffectEvent(listener);

  useEffect(
    () =>
      accountProvider.subscribeToLateRedirects(
        url => handleRedirect(url),
        crashReporter.recordError,
      ),
    [accountProvider, crashReporter],
  );
}
