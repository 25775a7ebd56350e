import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { useProfile } from '../../publicProfile/api.js';
import { RingedAvatar } from './RingedAvatar.jsx';
import { PRIORITIES } from '@wiama/common/enums.js';
import { compareMarriagePlans } from '@wiama/common/marriagePlans.js';

const QUESTION_COUNT = 3;
// They complete the list of a pair with fewer than three shared priorities.
const GENERAL_TOPICS = ['meaning', 'qualities', 'relatives'];

/** Returns the translation keys of the questions. The first is a marriage plan to discuss, if any. */
function useQuestionKeys({ member, sharedPriorities }) {
  const ownPlans = useAccount(account => account.profile.marriagePlans);
  const memberPlans = useProfile(member.userId).data?.marriagePlans ?? {};
  const { questionsToDiscuss } = compareMarriagePlans(ownPlans, memberPlans);
  const knownPriorities = sharedPriorities.filter(priority => PRIORITIES.includes(priority));
  return [
    ...questionsToDiscuss.slice(0, 1).map(question => `marriagePlans.${question}.opener`),
    ...[...knownPriorities, ...GENERAL_TOPICS].map(topic => `chat.openers.questions.${topic}`),
  ].slice(0, QUESTION_COUNT);
}

/** Fills an empty chat with three questions about marriage, under `children`. */
export function OpeningQuestions({ chat, onSelectQuestion, children }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const questions = useQuestionKeys(chat).map(key => t(key));

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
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
