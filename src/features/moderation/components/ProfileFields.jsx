import { useTranslation } from 'react-i18next';
import { useOptions } from '../../../i18n/useOptions.js';
import { formatBirthDate } from '../../profile/birthDates.js';
import { DetailRow } from './DetailRow.jsx';
import { DetailSection } from './DetailSection.jsx';
import { QuotedText } from './QuotedText.jsx';
import { getReviewedAnswers } from '@wiama/common/reviewedAnswers.js';

const CHOICE_FIELDS = ['birthDate', 'gender', 'seekingGender'];
const ONE_LINE_FIELDS = ['firstName', 'profession', ...CHOICE_FIELDS];

function getAnswers(values) {
  return { ...getReviewedAnswers(values), seekingGender: values.seekingGender };
}

function ProfileField({ field, value, previousValue }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const label = t(`profile.fields.${field}`);

  function formatValue(fieldValue) {
    if (field === 'birthDate') {
      return formatBirthDate(fieldValue);
    }
    return field === 'gender' || field === 'seekingGender'
      ? getOptionLabel('gender', fieldValue)
      : fieldValue || t('moderation.profile.empty');
  }

  if (previousValue !== value) {
    return (
      <DetailSection title={label}>
        <QuotedText label={t('moderation.profile.before')} text={formatValue(previousValue)} />
        <QuotedText label={t('moderation.profile.after')} text={formatValue(value)} tone="accent" />
      </DetailSection>
    );
  }
  if (ONE_LINE_FIELDS.includes(field)) {
    return <DetailRow label={label} value={formatValue(value)} />;
  }
  return <QuotedText label={label} text={formatValue(value)} />;
}

/** The moderated fields in `values`. Those that differ from `previousValues` come first. */
export function ProfileFields({ values, previousValues }) {
  const answers = getAnswers(values);
  const previousAnswers = getAnswers(previousValues ?? values);
  const textFields = Object.keys({ ...answers, ...previousAnswers }).filter(
    field => !CHOICE_FIELDS.includes(field),
  );
  const fields = [...textFields, ...CHOICE_FIELDS.filter(field => field in values)];
  const isChanged = field => previousAnswers[field] !== answers[field];
  return [...fields.filter(isChanged), ...fields.filter(field => !isChanged(field))].map(field => (
    <ProfileField
      key={field}
      field={field}
      value={answers[field]}
      previousValue={previousAnswers[field]}
    />
  ));
}
