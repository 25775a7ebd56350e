import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { useIsGuardianOnly } from '../../account/api.js';

/** The row of the first onboarding step that opens GuardianCode. */
export function GuardianEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsGuardianOnly()) {
    return null;
  }
  return (
    <ListGroup isInset>
      <ListRow
        iconName="people-outline"
        label={t('guardian.entry.title')}
        labelVariant="bodyBold"
        description={t('guardian.entry.description')}
        onPress={() => navigation.navigate('GuardianCode')}
      />
    </ListGroup>
  );
}
