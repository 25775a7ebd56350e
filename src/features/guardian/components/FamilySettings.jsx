import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { useAccount, useIsGuardianOnly } from '../../account/api.js';
import { LeaveGuardianshipRow } from './LeaveGuardianshipRow.jsx';

/** The group of Settings about being someone's guardian. */
export function FamilySettings() {
  const { t } = useTranslation(undefined, { keyPrefix: 'guardian' });
  const navigation = useNavigation();
  const isGuardianOnly = useIsGuardianOnly();
  const guardianships = useAccount(account => account.guardianships);
  const hasGuardianship = guardianships.length > 0;

  return (
    <ListGroup title={t('family.title')}>
      {isGuardianOnly ? (
        <ListRow
          iconName="add"
          label={t('family.enterCode')}
          onPress={() => navigation.navigate('GuardianCode')}
        />
      ) : (
        <ListRow
          iconName="people-outline"
          label={t('entry.title')}
          description={t(hasGuardianship ? 'family.subtitle' : 'entry.description')}
          onPress={() => navigation.navigate(hasGuardianship ? 'Family' : 'GuardianCode')}
        />
      )}
      {guardianships.map(guardianship => (
        <LeaveGuardianshipRow key={guardianship.id} guardianship={guardianship} />
      ))}
    </ListGroup>
  );
}
