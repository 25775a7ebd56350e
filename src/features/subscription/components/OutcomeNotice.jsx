import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { useServices } from '../../../services/ServicesProvider.jsx';

const INFORMATION = { tone: 'warning', iconName: 'information-circle' };
const PENDING = { tone: 'warning', iconName: 'time' };
const FAILURE = { tone: 'destructive', iconName: 'alert-circle' };

const APPEARANCE_BY_OUTCOME = {
  cancelled: INFORMATION,
  nothingToRestore: INFORMATION,
  deferred: PENDING,
  activationPending: PENDING,
  purchaseFailed: FAILURE,
  restoreFailed: FAILURE,
  receiptRefused: FAILURE,
  otherAccount: FAILURE,
};

/** Explains an `outcome` of useCheckout. */
export function OutcomeNotice({ outcome }) {
  const { t } = useTranslation();
  const { supportEmail } = useServices().config;
  const message = t(`subscription.outcomes.${outcome}`, { supportEmail });
  useAnnouncement(message);

  return <Notice {...APPEARANCE_BY_OUTCOME[outcome]} message={message} />;
}
