import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListGroup } from '../../src/components/lists/ListGroup.jsx';
import { ListRow } from '../../src/components/lists/ListRow.jsx';
import { DevelopmentPanel } from '../DevelopmentPanel.jsx';

const LABELS = {
  en: { authenticated: 'Recognise me', failed: 'Do not recognise me' },
  fr: { authenticated: 'Me reconnaître', failed: 'Ne pas me reconnaître' },
};

/** Stands in for the system's prompt for biometrics or the passcode. */
export function BrowserAuthenticationPrompt({ authenticator }) {
  const { i18n } = useTranslation();
  const request = useStore(authenticator.store, state => state.pendingRequest);
  if (!request) {
    return null;
  }

  const labelByResult = { ...LABELS[i18n.language], cancelled: request.cancelLabel };
  return (
    <DevelopmentPanel
      title={request.promptMessage}
      closeLabel={i18n.t('common.close')}
      onClose={() => request.resolve('cancelled')}
    >
      <ListGroup>
        {Object.entries(labelByResult).map(([result, label]) => (
          <ListRow
            key={result}
            label={label}
            hasChevron={false}
            onPress={() => request.resolve(result)}
          />
        ))}
      </ListGroup>
    </DevelopmentPanel>
  );
}
