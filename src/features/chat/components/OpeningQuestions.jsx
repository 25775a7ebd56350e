import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { RingedAvatar } from './RingedAvatar.jsx';
import { PRIORITIES } from '@wiama/common/enums.js';

const QUESTION_COUNT = 3;
// They complete the list of a pair with fewer than three shared priorities.
const GENERAL_TOPICS = ['meaning', 'qualities', 'relatives'];

/** Fills an empty chat with three questions about marriage. */
export function OpeningQuestions({ chat, onSelectQuestion }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const knownPriorities = chat.sharedPriorities.filter(priority => PRIORITIES.includes(priority));
  const questions = [...knownPriorities, ...GENERAL_TOPICS]
    .slice(0, QUESTION_COUNT)
    .map(topic => t(`chat.openers.questions.${topic}`));

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <RingedAvatar member={chat.member} size={72} />
        <AppText role="heading" variant="headline" isCentered>
          {t('chat.openers.title', { name: chat.member.firstName })}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('chat.openers.message')}
        </AppText>
      </View>
      {questions.map(question => (
        <Touchable
          key={question}
          label={question}
          onPress={() => onSelectQuestion(question)}
          style={styles.question}
        >
          <AppText variant="secondaryBold" style={styles.questionText}>
            {question}
          </AppText>
          <Icon name="add-circle" />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const createStyles = colors => ({
  content: { flexGrow: 1, gap: SPACING.s, paddingHorizontal: SPACING.m, paddingBottom: SPACING.xs },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    padding: SPACING.m,
  },
  question: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.group,
    backgroundColor: colors.accentTint,
  },
  questionText: { flex: 1 },
});
