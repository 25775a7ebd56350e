import { useTranslation } from 'react-i18next';
import { useOptions } from '../../../i18n/useOptions.js';
import { formatBirthDate } from '../birthDates.js';
import { AnswerRow } from './AnswerRow.jsx';

const TEXT_FIELDS = ['firstName', 'profession', 'bio', 'city'];

/** The answers of `profile` to `fieldNames`. An answer that others do not see yet has a badge. */
export function SectionAnswers({ profile, fieldNames }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();

  function formatAnswer(fieldName) {
    const value = profile[fieldName];
    if (TEXT_FIELDS.includes(fieldName)) {
      return value;
    }
    if (fieldName === 'birthDate') {
      return formatBirthDate(value);
    }
    const optionField = fieldName === 'seekingGender' ? 'gender' : fieldName;
    const values = Array.isArray(value) ? value : [value];
    return values.map(item => getOptionLabel(optionField, item, profile.gender)).join(', ');
  }

  const revisionBadge = profile.revisionStatus && {
    label: t(`profile.revision.statuses.${profile.revisionStatus}`),
    tone: profile.revisionStatus === 'rejected' ? 'destructive' : 'warning',
  };

  return fieldNames.map(fieldName => (
    <AnswerRow
      key={fieldName}
      label={t(`profile.fields.${fieldName}`)}
      answer={formatAnswer(fieldName) || t('profile.edit.noAnswer')}
      badge={profile.unpublishedFields.includes(fieldName) ? revisionBadge : null}
    />
  ));
}
