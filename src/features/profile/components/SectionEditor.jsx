import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { LeaveConfirmation } from '../../../components/sheets/LeaveConfirmation.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';
import { ProfileForm } from '../fields/ProfileForm.jsx';
import { useProfileForm } from '../hooks/useProfileForm.js';
import { PROFILE_SECTIONS } from '../profileSections.js';
import { MODERATED_FIELDS } from '@wiama/common/enums.js';

function AnswerCounter({ control, countAnswers }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  return <Badge label={t('common.countOfTotal', countAnswers(values))} />;
}

/** The screen of one of PROFILE_SECTIONS. Leaving it with unsaved changes needs a confirmation. */
export function SectionEditor({ section }) {
  const { t } = useTranslation();
  const closeScreen = useScreenCloser();
  const {
    Fields,
    fieldNames,
    preferenceNames = [],
    hasCards,
    countAnswers,
  } = PROFILE_SECTIONS[section];
  const gutter = hasCards ? SPACING.m : SPACING.l;
  const profileForm = useProfileForm([...fieldNames, ...preferenceNames]);
  const hasUnsavedChanges = profileForm.form.formState.isDirty && !profileForm.isSaved;
  useOnSuccess(profileForm.isSaved, closeScreen);

  return (
    <Screen backgroundColor={hasCards ? 'groupedBackground' : 'background'}>
      <ScreenHeader title={t(`profile.sections.${section}`)} gutter={gutter}>
        {countAnswers && (
          <AnswerCounter control={profileForm.form.control} countAnswers={countAnswers} />
        )}
      </ScreenHeader>
      <ProfileForm profileForm={profileForm} gutter={gutter} submitLabel={t('common.save')}>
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
    </Screen>
  );
}
