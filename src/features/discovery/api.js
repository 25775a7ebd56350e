import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedList } from '../../services/http/usePagedList.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccount } from '../account/api.js';
import { fetchCandidateCount } from '../preferences/api.js';
import { fetchDiscoveryPage } from './firstPagePrefetch.js';
import { MAX_CANDIDATE_COUNT, MAX_DISTANCE_KM } from '@wiama/common/limits.js';

export const SWIPE_HISTORY_KEY = ['swipeHistory'];

const SUGGESTED_DISTANCES_KM = [25, 50, 100, 250, MAX_DISTANCE_KM];
const MAX_SUGGESTION_COUNT = 3;
const SCORED_FIELDS = ['practiceLevel', 'priorities', 'marriageTimeline', 'prayer', 'diet'];
const SEARCH_FIELDS = ['lat', 'lng', 'birthDate', 'gender', 'seekingGender', ...SCORED_FIELDS];

function selectSearchCriteria({ preferences, profile }) {
  const { marriagePlans, unpublishedFields } = profile;
  // An edit that awaits review changes the results only when it is approved.
  const answers = SEARCH_FIELDS.map(field =>
    unpublishedFields.includes(field) ? null : profile[field],
  );
  const exclusionAnswers = preferences.exclusionFilters.map(question => marriagePlans[question]);
  return { preferences, answers, exclusionAnswers };
}

/** The query of GET /discovery. It never goes stale, so no refetch reorders the cards. */
export function useDiscoveryQuery() {
  const { httpClient } = useServices();
  // With the criteria in the key, a change on any phone replaces the cards with the header.
  const searchCriteria = useAccount(selectSearchCriteria);
  return usePagedList({
    queryKey: [...QUERY_KEYS.discovery, searchCriteria],
    queryFn: ({ pageParam: cursor }) => fetchDiscoveryPage(httpClient, cursor),
    listKey: 'profiles',
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The query of GET /swipes for `action`, 'like' or 'pass'. */
export function useSwipeHistory(action, { isEnabled = true } = {}) {
  return usePagedList({
    queryKey: [...SWIPE_HISTORY_KEY, action],
    path: `/swipes?action=${action}`,
    listKey: 'profiles',
    enabled: isEnabled,
    refetchOnMount: 'always',
    gcTime: 0,
  });
}

async function fetchWiderDistances(httpClient, currentDistanceKm) {
  const suggestions = [];
  for (const maxDistanceKm of SUGGESTED_DISTANCES_KM.filter(km => km > currentDistanceKm)) {
    const candidateCount = await fetchCandidateCount(httpClient, { maxDistanceKm });
    if (candidateCount > (suggestions.at(-1)?.candidateCount ?? 0)) {
      suggestions.push({ maxDistanceKm, candidateCount });
    }
    if (suggestions.length === MAX_SUGGESTION_COUNT || candidateCount === MAX_CANDIDATE_COUNT) {
      break;
    }
  }
  return suggestions;
}

/**
 * Returns `{maxDistanceKm, candidateCount}` for the nearest wider distances that each add a
 * candidate. They are counted again when `discoveryUpdatedAt` changes.
 */
export function useWiderDistances({ discoveryUpdatedAt, isEnabled }) {
  const { httpClient } = useServices();
  const currentDistanceKm = useAccount(account => account.preferences.maxDistanceKm);
  const { data: suggestions = [] } = useQuery({
    queryKey: ['widerDistances', currentDistanceKm, discoveryUpdatedAt],
    queryFn: () => fetchWiderDistances(httpClient, currentDistanceKm),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  return suggestions;
}

/**
 * Makes `action` the stored swipe on `profile`, and resolves to `{action, match, quota, photos}`.
 * The resulting `action` differs only if an earlier like has already made `match`.
 */
export async function saveSwipe(httpClient, { profile: { userId, viewerAction }, action }) {
  const postSwipe = async () => (await httpClient.post('/swipes', { toUser: userId, action })).data;

  // The server can hold a swipe that `profile` lacks: after Undo, a lost response or a second phone.
  if (viewerAction === null) {
    const result = await postSwipe();
    if (result.action === action || result.match) {
      return result;
    }
  }
  try {
    return (await httpClient.put(`/swipes/${userId}`, { action })).data;
  } catch (error) {
    // A repeated POST changes nothing, and returns the match unless it has ended.
    const result = error.code === 'already_matched' ? await postSwipe() : null;
    if (result?.match) {
      return result;
    }
    throw error;
  }
}
