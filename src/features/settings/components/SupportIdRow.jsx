import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showErrorToast, showToast } from '../../../services/toasts.js';

export function SupportIdRow({ supportId }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  function copySupportId() {
    clipboard
      .copyText(supportId)
      .then(() => showToast(t('settings.support.idCopied')), showErrorToast);
  }

  return (
    <Touchable label={t('settings.support.copyId', { supportId })} onPress={copySupportId}>
      <RowLayout
        iconName="id-card-outline"
        label={t('settings.support.id')}
        description={supportId}
      >
        <Icon name="copy-outline" size={20} color="textSecondary" />
      </RowLayout>
    </Touchable>
  );
}
