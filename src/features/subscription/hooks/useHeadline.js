import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useLikeCount } from '../../likes/api.js';
import { FREE_DAILY_DISCOVERY_LIMIT, MAX_LIKE_COUNT } from '@wiama/common/limits.js';

const LIKE_COUNT_REASONS = ['likes', 'general'];

/** Returns the sentence under the Paywall's title, for the `reason` that opened it. */
export function useHeadline(reason) {
  const { t } = useTranslation();
  const { subscriptions } = useServices();
  const likeCount = useLikeCount();

  if (likeCount > 0 && LIKE_COUNT_REASONS.includes(reason)) {
    const context = likeCount >= MAX_LIKE_COUNT ? 'atLimit' : undefined;
    return t('subscription.headlines.likeCount', { count: likeCount, context });
  }
  return t(`subscription.headlines.${reason}`, {
    limit: FREE_DAILY_DISCOVERY_LIMIT,
    context: subscriptions.isUnavailable ? 'unavailable' : undefined,
  });
}
