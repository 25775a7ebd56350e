import { useTranslation } from 'react-i18next';
import { useOptions } from '../../../i18n/useOptions.js';
import { formatBirthDate } from '../../profile/birthDates.js';
import { DetailRow } from './DetailRow.jsx';
import { DetailSection } from './DetailSection.jsx';
import { QuotedText } from './QuotedText.jsx';

const FIELD_ORDER = ['firstName', 'profession', 'birthDate', 'gender', 'bio'];

function ProfileField({ field, value, previousValue = value }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const label = t(`profile.fields.${field}`);

  function formatValue(fieldValue) {
    if (field === 'birthDate') {
      return formatBirthDate(fieldValue);
    }
    return field === 'gender'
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
  if (field === 'bio') {
    return <QuotedText label={label} text={formatValue(value)} />;
  }
  return <DetailRow label={label} value={formatValue(value)} />;
}

/** The moderated fields in `values`. Those that differ from `previousValues` come first. */
export function ProfileFields({ values, previousValues }) {
  const isChanged = field => previousValues && previousValues[field] !== values[field];
  const unchangedFields = FIELD_ORDER.filter(field => !isChanged(field));
  return [...FIELD_ORDER.filter(isChanged), ...unchangedFields].map(field => (
    <ProfileField
      key={field}
      field={field}
      value={values[field]}
      previousValue={previousValues?.[field]}
    />
  ));
}
