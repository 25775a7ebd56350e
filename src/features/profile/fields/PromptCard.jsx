import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Field } from '../../../components/fields/Field.jsx';
import { TextBox } from '../../../components/fields/TextBox.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useRejectionCode } from '../hooks/useRejectionCode.js';
import { MAX_PROMPT_ANSWER_LENGTH } from '@wiama/common/limits.js';
import { getPromptField } from '@wiama/common/reviewedAnswers.js';
import { cleanText, countCodePoints } from '@wiama/common/text.js';

/** Says that Discover quotes this answer, or with `onMoveFirst` offers to make it so. */
function QuotationChoice({ onMoveFirst }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  if (!onMoveFirst) {
    return (
      <View style={styles.quotationChoice}>
        <Icon name="albums-outline" size={18} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {t('profile.prompts.quoted')}
        </AppText>
      </View>
    );
  }
  const label = t('profile.prompts.moveFirst');
  return (
    <Touchable label={label} onPress={onMoveFirst} style={styles.quotationChoice}>
      <Icon name="arrow-up" size={18} />
      <AppText variant="secondaryBold" color="accent" style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One prompt and the box for its answer. `onMoveFirst` and `onRemove` may be null. */
export function PromptCard(props) {
  const { prompt, onChangeAnswer, onChangePrompt, onMoveFirst, onRemove } = props;
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const field = getPromptField(prompt.promptId);
  const rejectionCode = useRejectionCode(field, prompt.answer);
  const errorCode = props.errorCode ?? rejectionCode;
  const title = t(`profile.fields.${field}`);
  const answerLength = countCodePoints(cleanText(prompt.answer));

  return (
    <View style={styles.card}>
      <Touchable
        label={t('profile.prompts.change', { title })}
        onPress={onChangePrompt}
        style={styles.titleRow}
      >
        <AppText variant="bodyBold" color="accent" style={styles.text}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Field errorCode={errorCode}>
        <TextBox
          label={title}
          placeholder={t('profile.prompts.placeholder')}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          isInvalid={Boolean(errorCode)}
          value={prompt.answer}
          onChangeText={onChangeAnswer}
          style={styles.answer}
        />
      </Field>
      <View style={styles.footer}>
        <QuotationChoice onMoveFirst={onMoveFirst} />
        <AppText
          variant="secondary"
          color={answerLength > MAX_PROMPT_ANSWER_LENGTH ? 'destructive' : 'textSecondary'}
        >
          {`${answerLength}/${MAX_PROMPT_ANSWER_LENGTH}`}
        </AppText>
        {onRemove && (
          <Touchable
            label={t('profile.prompts.remove', { title })}
            onPress={onRemove}
            style={styles.removeButton}
          >
            <Icon name="trash-outline" size={20} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const ROW_STYLE = { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs };

const createStyles = colors => ({
  card: {
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.group,
    backgroundColor: colors.accentTint,
  },
  titleRow: { ...ROW_STYLE, minHeight: SIZES.headerButton, paddingVertical: SPACING.s },
  text: { flex: 1 },
  answer: { minHeight: 104, borderRadius: RADII.tile },
  footer: ROW_STYLE,
  quotationChoice: { ...ROW_STYLE, flex: 1, minHeight: SIZES.touchTarget },
  removeButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: -SPACING.sm,
  },
});
