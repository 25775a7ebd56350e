import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { SignOutRow } from '../../auth/components/SignOutRow.jsx';

/** A group of `children`, then export, sign-out and deletion, which a suspended member also has. */
export function AccountActions({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={title}>
      {children}
      <ListRow
        iconName="download-outline"
        label={t('settings.export.title')}
        onPress={() => navigation.navigate('DataExport')}
      />
      <SignOutRow />
      <ListRow
        isDestructive
        iconName="trash-outline"
        label={t('settings.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
