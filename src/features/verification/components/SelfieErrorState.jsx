import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { SelfieLayout } from './SelfieLayout.jsx';

/** Says why no selfie can be taken. `name` is a key of `verification.errors`. Other props are those of EmptyState. */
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
