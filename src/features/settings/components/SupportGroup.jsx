import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { useAccount } from '../../account/api.js';
import { ICON_NAME_BY_DOCUMENT } from '../legalDocuments.js';
import { SupportIdRow } from './SupportIdRow.jsx';
import { SupportRow } from './SupportRow.jsx';

export function SupportGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supportId = useAccount(account => account.user.supportId);
  return (
    <ListGroup title={t('settings.support.title')}>
      {['guidelines', 'privacy', 'terms'].map(document => (
        <ListRow
          key={document}
          iconName={ICON_NAME_BY_DOCUMENT[document]}
          label={t(`legal.${document}.title`)}
          onPress={() => navigation.navigate('LegalDocument', { document })}
        />
      ))}
      <SupportRow supportId={supportId} />
      {Boolean(supportId) && <SupportIdRow supportId={supportId} />}
    </ListGroup>
  );
}
