import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { shallow } from 'zustand/shallow';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountMutation } from '../account/api.js';

const COUNT_DEBOUNCE_MS = 400;

/** The mutation of PATCH /me/preferences. */
export function useUpdatePreferences(options) {
  return useAccountMutation(
    (httpClient, changes) => httpClient.patch('/me/preferences', changes),
    options,
  );
}

/** Resolves to the number of candidates with the preference `changes`, which are not saved. */
export async function fetchCandidateCount(httpClient, changes) {
  return (await httpClient.post('/discovery/count', changes)).data.candidateCount;
}

/** Returns the number of candidates with `preferences`, or undefined while it is unknown. */
export function useCandidateCount(preferences) {
  const { httpClient } = useServices();
  const [countedPreferences] = useDebounce(preferences, COUNT_DEBOUNCE_MS, { equalityFn: shallow });
  const { data: candidateCount } = useQuery({
    queryKey: ['candidateCount', countedPreferences],
    queryFn: () => fetchCandidateCount(httpClient, countedPreferences),
    gcTime: 0,
  });
  return shallow(countedPreferences, preferences) ? candidateCount : undefined;
}
