import { useTranslation } from 'react-i18next';
import { useOptions } from '../../../i18n/useOptions.js';
import { useAccount } from '../../account/api.js';
import { isProfilePreview } from '@wiama/common/profilePreview.js';

// The option labels of these fields are meaningless without their question.
const STATEMENT_FIELDS = ['prayer', 'diet', 'marriageTimeline'];
// A circumstance, such as the family status or the height, is never marked as shared.
const COMPARED_FIELDS = [
  ...STATEMENT_FIELDS,
  'practiceLevel',
  'priorities',
  'tradition',
  'smoking',
];

/** Returns `{key, label, isShared}` for each answer of `profile` to `fields`. */
export function useAnswers(profile, fields) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const viewerProfile = useAccount(account => account.profile);
  const comparedFields = isProfilePreview(profile) ? [] : COMPARED_FIELDS;
  const listValues = (answers, field) => [answers[field] ?? []].flat();

  function formatAnswer(field, value) {
    return STATEMENT_FIELDS.includes(field)
      ? t(`discovery.fields.${field}.${value}`)
      : getOptionLabel(field, value, profile.gender);
  }

  return fields.flatMap(field =>
    listValues(profile, field).map(value => ({
      key: `${field}.${value}`,
      label: formatAnswer(field, value),
      isShared: comparedFields.includes(field) && listValues(viewerProfile, field).includes(value),
    })),
  );
}
