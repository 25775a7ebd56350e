import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListGroup } from '../src/components/lists/ListGroup.jsx';
import { ListRow } from '../src/components/lists/ListRow.jsx';
import { DevelopmentPanel } from './DevelopmentPanel.jsx';
import { TEST_LOGINS } from './testLogins.js';

const LABELS = {
  en: { title: 'Test logins', create: 'Another new member', refuse: 'Refuse the sign-in' },
  fr: { title: 'Comptes de test', create: 'Autre nouveau compte', refuse: 'Refuser la connexion' },
};

/** Stands in for the account provider's sign-in page. */
export function TestLoginPicker({ accountProvider }) {
  const { t, i18n } = useTranslation();
  const request = useStore(accountProvider.store, state => state.pendingRequest);
  if (!request) {
    return null;
  }

  const labels = LABELS[i18n.language];
  const selectSubject = subject => request.resolve({ identityToken: `dev:${subject}` });

  return (
    <DevelopmentPanel
      title={labels.title}
      closeLabel={t('common.cancel')}
      onClose={() => request.resolve(null)}
    >
      <ListGroup>
        {TEST_LOGINS.map(({ subject, name, description }) => (
          <ListRow
            key={subject}
            iconName="person-outline"
            label={name}
            description={description[i18n.language]}
            onPress={() => selectSubject(subject)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          iconName="person-add-outline"
          label={labels.create}
          onPress={() => selectSubject(`new-${Date.now()}`)}
        />
        <ListRow
          iconName="close-circle-outline"
          label={labels.refuse}
          isDestructive
          onPress={() => request.resolve({ identityToken: 'invalid' })}
        />
      </ListGroup>
    </DevelopmentPanel>
  );
}
