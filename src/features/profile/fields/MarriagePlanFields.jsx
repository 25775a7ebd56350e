import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { ChipGroup } from '../../../components/fields/ChipField.jsx';
import { Field } from '../../../components/fields/Field.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { MARRIAGE_PLAN_ICON_NAMES } from '../../../constants/optionIcons.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { FormField } from './ProfileForm.jsx';
import {
  listAnsweredQuestions,
  MARRIAGE_PLAN_ANSWERS,
  MARRIAGE_PLAN_QUESTIONS,
} from '@wiama/common/marriagePlans.js';

function QuestionCard({ question, answer, onChange }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const label = t(`marriagePlans.${question}.question`);
  const options = MARRIAGE_PLAN_ANSWERS[question].map(value => ({
    value,
    label: t(`marriagePlans.${question}.choices.${value}`),
  }));
  return (
    <View style={styles.card}>
      <RowLayout
        iconName={MARRIAGE_PLAN_ICON_NAMES[question]}
        label={label}
        labelVariant="bodyBold"
      />
      <ChipGroup isClearable label={label} options={options} value={answer} onChange={onChange} />
    </View>
  );
}

function QuestionListField({ value: plans, errorCode, onChange }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);

  function updateAnswer(question, answer) {
    const answers = { ...plans, [question]: answer };
    onChange(Object.fromEntries(listAnsweredQuestions(answers).map(key => [key, answers[key]])));
  }

  return (
    <Field errorCode={errorCode}>
      <View style={styles.cards}>
        <AppText variant="secondary" color="textSecondary">
          {t('profile.hints.marriagePlans')}
        </AppText>
        {MARRIAGE_PLAN_QUESTIONS.map(question => (
          <QuestionCard
            key={question}
            question={question}
            answer={plans[question]}
            onChange={answer => updateAnswer(question, answer)}
          />
        ))}
      </View>
    </Field>
  );
}

export function MarriagePlanFields() {
  return <FormField name="marriagePlans" component={QuestionListField} />;
}

const createStyles = colors => ({
  cards: { gap: SPACING.sm },
  card: {
    gap: 2,
    padding: SPACING.m,
    paddingTop: SPACING.xs + 2,
    borderRadius: RADII.group,
    backgroundColor: colors.card,
  },
});
