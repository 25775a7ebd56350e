import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { ProfileForm } from '../fields/ProfileForm.jsx';
import { useOnSuccess } from '../hooks/useOnSuccess.js';
import { useProfileForm } from '../hooks/useProfileForm.js';
import { PROFILE_SECTIONS } from '../profileSections.js';
import { MODERATED_FIELDS } from '@wiama/common/enums.js';

/** The form of one of PROFILE_SECTIONS. Leaving it with unsaved changes needs a confirmation. */
export function SectionEditor({ section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Fields, fieldNames } = PROFILE_SECTIONS[section];
  const profileForm = useProfileForm(fieldNames);
  const [preventedAction, setPreventedAction] = useState(null);
  const hasUnsavedChanges = profileForm.form.formState.isDirty && !profileForm.isSaved;

  usePreventRemove(hasUnsavedChanges, ({ data }) => setPreventedAction(data.action));
  useOnSuccess(profileForm.isSaved, navigation.goBack);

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
      {preventedAction && (
        <ConfirmSheet
          title={t('profile.edit.discard.title')}
          message={t('profile.edit.discard.message')}
          confirmLabel={t('profile.edit.discard.action')}
          isDestructive
          onConfirm={() => navigation.dispatch(preventedAction)}
          onClose={() => setPreventedAction(null)}
        />
      )}
    </>
  );
}
