import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { useOptions } from '../../../i18n/useOptions.js';
import { formatBirthDate } from '../birthDates.js';
import { AnswerRow } from './AnswerRow.jsx';
import { ReviewBadge } from './ReviewBadge.jsx';
import { MARRIAGE_PLAN_QUESTIONS } from '@wiama/common/marriagePlans.js';
import { getPromptField } from '@wiama/common/reviewedAnswers.js';

const TEXT_FIELDS = ['firstName', 'profession', 'bio', 'city'];

function PromptAnswers({ profile: { prompts } }) {
  const { t } = useTranslation();
  return (
    <>
      <ReviewBadge field="prompts" />
      {prompts.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('profile.prompts.introduction')}
        </AppText>
      )}
      {prompts.map(({ promptId, answer }) => (
        <AnswerRow key={promptId} label={t(`profile.fields.prompts.${promptId}`)} answer={answer}>
          <ReviewBadge field={getPromptField(promptId)} />
        </AnswerRow>
      ))}
    </>
  );
}

function MarriagePlanAnswers({ profile: { marriagePlans } }) {
  const { t } = useTranslation();
  return MARRIAGE_PLAN_QUESTIONS.map(question => {
    const answer = marriagePlans[question];
    return (
      <AnswerRow
        key={question}
        label={t(`marriagePlans.${question}.topic`)}
        answer={answer && t(`marriagePlans.${question}.answers.${answer}`)}
      />
    );
  });
}

function FieldAnswer({ profile, fieldName }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();

  function formatAnswer(value) {
    if (value === null || TEXT_FIELDS.includes(fieldName)) {
      return value;
    }
    if (fieldName === 'birthDate') {
      return formatBirthDate(value);
    }
    const optionField = fieldName === 'seekingGender' ? 'gender' : fieldName;
    const values = Array.isArray(value) ? value : [value];
    return values.map(item => getOptionLabel(optionField, item, profile.gender)).join(', ');
  }

  if (fieldName === 'headCovering' && profile.gender !== 'female') {
    return null;
  }
  return (
    <AnswerRow label={t(`profile.fields.${fieldName}`)} answer={formatAnswer(profile[fieldName])}>
      <ReviewBadge field={fieldName} />
    </AnswerRow>
  );
}

const COMPONENTS_BY_FIELD = { prompts: PromptAnswers, marriagePlans: MarriagePlanAnswers };

/** The answers of `profile` to `fieldNames`. An answer that others do not see yet has a badge. */
export function SectionAnswers({ profile, fieldNames }) {
  return fieldNames.map(fieldName => {
    const Answer = COMPONENTS_BY_FIELD[fieldName] ?? FieldAnswer;
    return <Answer key={fieldName} profile={profile} fieldName={fieldName} />;
  });
}
