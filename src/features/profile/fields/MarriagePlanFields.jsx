import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { ChipGroup } from '../../../components/fields/ChipField.jsx';
import { Field } from '../../../components/fields/Field.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import {
  EXCLUSION_FILTER_ICON_NAMES,
  MARRIAGE_PLAN_ICON_NAMES,
} from '../../../constants/optionIcons.js';
import { SPACING } from '../../../constants/theme.js';
import { ExclusionSwitch } from '../../preferences/components/ExclusionSwitch.jsx';
import { findOppositeAnswer, listEffectiveFilters } from '../../preferences/exclusionFilters.js';
import { FormField } from './ProfileForm.jsx';
import {
  listAnsweredQuestions,
  MARRIAGE_PLAN_ANSWERS,
  MARRIAGE_PLAN_QUESTIONS,
} from '@wiama/common/marriagePlans.js';

function Question({ question, answer, onChange }) {
  const { t } = useTranslation();
  const label = t(`marriagePlans.${question}.question`);
  const options = MARRIAGE_PLAN_ANSWERS[question].map(value => ({
    value,
    label: t(`marriagePlans.${question}.choices.${value}`),
  }));
  return (
    <View style={styles.question}>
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
  const { field: filtersField } = useController({ name: 'exclusionFilters' });
  const switchProps = { plans, value: filtersField.value, onChange: filtersField.onChange };

  function updateAnswer(question, answer) {
    const answers = { ...plans, [question]: answer };
    onChange(Object.fromEntries(listAnsweredQuestions(answers).map(key => [key, answers[key]])));
    filtersField.onChange(listEffectiveFilters(filtersField.value, answers));
  }

  return (
    <Field errorCode={errorCode}>
      <View style={styles.cards}>
        <AppText variant="secondary" color="textSecondary">
          {t('profile.hints.marriagePlans')}
        </AppText>
        {MARRIAGE_PLAN_QUESTIONS.map(question => (
          <ListGroup key={question}>
            <Question
              question={question}
              answer={plans[question]}
              onChange={answer => updateAnswer(question, answer)}
            />
            {findOppositeAnswer(plans, question) && (
              <ExclusionSwitch
                name={question}
                label={t('preferences.exclusions.switch')}
                labelVariant="secondaryBold"
                {...switchProps}
              />
            )}
          </ListGroup>
        ))}
        <ListGroup>
          <ExclusionSwitch
            name="smoking"
            iconName={EXCLUSION_FILTER_ICON_NAMES.smoking}
            label={t('preferences.exclusions.smokingSwitch')}
            labelVariant="secondaryBold"
            {...switchProps}
          />
        </ListGroup>
      </View>
    </Field>
  );
}

export function MarriagePlanFields() {
  return <FormField name="marriagePlans" component={QuestionListField} />;
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  question: { gap: 2, paddingTop: SPACING.xs + 2, paddingBottom: SPACING.m },
});
