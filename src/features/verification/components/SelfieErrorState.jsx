import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { SelfieLayout } from './SelfieLayout.jsx';

/** Shows the texts of `name`, a key of `verification.errors`. Other props go to EmptyState. */
export function SelfieErrorState({ name, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <SelfieLayout>
      <EmptyState
        iconName="camera-outline"
        title={t(`verification.errors.${name}.title`)}
        message={t(`verification.errors.${name}.message`)}
        {...emptyStateProps}
      />
    </SelfieLayout>
  );
}
