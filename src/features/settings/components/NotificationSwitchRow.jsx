import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/lists/SwitchRow.jsx';
import { useAccount, useUpdateAccount } from '../../account/api.js';

/** The switch of `user.notifications[category]`. It moves at once, and back if saving fails. */
export function NotificationSwitchRow({ category, iconName }) {
  const { t } = useTranslation();
  const savedValue = useAccount(account => account.user.notifications[category]);
  const { mutate: updateAccount, isPending, variables: changes } = useUpdateAccount();
  return (
    <SwitchRow
      iconName={iconName}
      label={t(`settings.notifications.${category}`)}
      value={isPending ? changes.notifications[category] : savedValue}
      onChange={value => updateAccount({ notifications: { [category]: value } })}
    />
  );
}
