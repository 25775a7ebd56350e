import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { MARRIAGE_PLAN_ICON_NAMES } from '../../../constants/optionIcons.js';
import { SPACING } from '../../../constants/theme.js';
import { useIsLargeText } from '../../../theme/useIsLargeText.js';
import { useAccount } from '../../account/api.js';
import { summarizePlans } from '../compatibility.js';
import { Section } from './Section.jsx';
import { compareMarriagePlans, listAnsweredQuestions } from '@wiama/common/marriagePlans.js';
import { isProfilePreview } from '@wiama/common/profilePreview.js';

const TONES_BY_STATUS = { agreed: 'success', toDiscuss: 'warning' };

/** `status` is a key of TONES_BY_STATUS, or undefined if the viewer has not answered `question`. */
function PlanRow({ question, status, answer, viewerAnswer }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const formatAnswer = (value, context) =>
    t(`marriagePlans.${question}.answers.${value}`, { context });
  const hasOtherAnswer = status !== undefined && viewerAnswer !== answer;
  return (
    <View accessible>
      <RowLayout
        iconName={!isLargeText && MARRIAGE_PLAN_ICON_NAMES[question]}
        overline={t(`marriagePlans.${question}.topic`)}
        label={formatAnswer(answer)}
        labelVariant="bodyBold"
        description={
          hasOtherAnswer &&
          t('discovery.plans.viewerAnswer', { answer: formatAnswer(viewerAnswer, 'own') })
        }
      >
        {status && <Badge tone={TONES_BY_STATUS[status]} label={t(`discovery.plans.${status}`)} />}
      </RowLayout>
    </View>
  );
}

function Invitation({ label }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.invitation}>
      <ListGroup isInset>
        <ListRow
          iconName="add"
          label={label}
          labelVariant="bodyBold"
          description={t('discovery.plans.invitation')}
          onPress={() => navigation.navigate('EditProfileSection', { section: 'marriagePlans' })}
        />
      </ListGroup>
    </View>
  );
}

/** The marriage plans of `profile` beside the viewer's, starting with those to discuss. */
export function PlanComparison({ profile }) {
  const { t } = useTranslation();
  const viewerProfile = useAccount(account => account.profile);
  const plans = profile.marriagePlans;
  const isCompared = !isProfilePreview(profile);
  const viewerPlans = isCompared ? viewerProfile.marriagePlans : {};
  const viewerQuestions = listAnsweredQuestions(viewerPlans);
  const { agreedQuestions, questionsToDiscuss } = compareMarriagePlans(viewerPlans, plans);
  const otherQuestions = listAnsweredQuestions(plans).filter(
    question => !viewerQuestions.includes(question),
  );
  const rows = [
    ...questionsToDiscuss.map(question => ({ question, status: 'toDiscuss' })),
    ...agreedQuestions.map(question => ({ question, status: 'agreed' })),
    ...otherQuestions.map(question => ({ question })),
  ];
  const hasInvitation = isCompared && (viewerQuestions.length === 0 || otherQuestions.length > 0);

  if (rows.length === 0 && !hasInvitation) {
    return null;
  }
  return (
    <Section
      title={t('profile.sections.marriagePlans')}
      detail={rows.length > 0 ? summarizePlans(t, viewerPlans, plans) : t('discovery.plans.none')}
    >
      {rows.map(({ question, status }) => (
        <PlanRow
          key={question}
          question={question}
          status={status}
          answer={plans[question]}
          viewerAnswer={viewerPlans[question]}
        />
      ))}
      {hasInvitation && (
        <Invitation
          label={
            viewerQuestions.length === 0
              ? t('discovery.plans.add')
              : t('discovery.plans.complete', { count: otherQuestions.length })
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  invitation: { paddingTop: SPACING.s },
});
