import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice.jsx';
import { LeaveConfirmation } from '../../../components/sheets/LeaveConfirmation.jsx';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';
import { ProfileForm } from '../fields/ProfileForm.jsx';
import { useProfileForm } from '../hooks/useProfileForm.js';
import { PROFILE_SECTIONS } from '../profileSections.js';
import { MODERATED_FIELDS } from '@wiama/common/enums.js';

/** The form of one of PROFILE_SECTIONS. Leaving it with unsaved changes needs a confirmation. */
export function SectionEditor({ section }) {
  const { t } = useTranslation();
  const closeScreen = useScreenCloser();
  const { Fields, fieldNames } = PROFILE_SECTIONS[section];
  const profileForm = useProfileForm(fieldNames);
  const hasUnsavedChanges = profileForm.form.formState.isDirty && !profileForm.isSaved;
  useOnSuccess(profileForm.isSaved, closeScreen);

  return (
    <>
      <ProfileForm profileForm={profileForm} submitLabel={t('common.save')}>
        <Fields />
        {fieldNames.some(name => MODERATED_FIELDS.includes(name)) && (
          <Notice
            tone="neutral"
            iconName="shield-checkmark"
            message={t(`profile.edit.reviewNotes.${section}`)}
          />
        )}
      </ProfileForm>
      {hasUnsavedChanges && (
        <LeaveConfirmation
          title={t('profile.edit.discard.title')}
          message={t('profile.edit.discard.message')}
          confirmLabel={t('profile.edit.discard.action')}
        />
      )}
    </>
  );
}
