import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { SummaryCard } from '../components/SummaryCard.jsx';
import { SupportRow } from '../components/SupportRow.jsx';
import { ICON_NAME_BY_DOCUMENT } from '../legalDocuments.js';
import {
  ENDED_MATCH_RETENTION_DAYS,
  EXPORT_RETENTION_DAYS,
  PURGE_DELAY_DAYS,
  SUSPENDED_MATCH_RETENTION_DAYS,
} from '@wiama/common/limits.js';

// The documents quote the constants that the server applies.
const RETENTION_PERIODS = {
  endedChatDays: ENDED_MATCH_RETENTION_DAYS,
  exportDays: EXPORT_RETENTION_DAYS,
  purgeDays: PURGE_DELAY_DAYS,
  suspendedChatDays: SUSPENDED_MATCH_RETENTION_DAYS,
};

export function LegalDocumentScreen({ route }) {
  const { t } = useTranslation();
  const { document } = route.params;
  const { title, summary, sections } = t(`legal.${document}`, {
    returnObjects: true,
    ...RETENTION_PERIODS,
  });

  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={title} />
      <ScrollBody gutter={SPACING.m}>
        <SummaryCard iconName={ICON_NAME_BY_DOCUMENT[document]} {...summary} />
        <ListGroup>
          {Object.entries(sections).map(([sectionName, { heading, text }]) => (
            <View key={sectionName} style={styles.section}>
              <AppText role="heading" variant="bodyBold">
                {heading}
              </AppText>
              <AppText color="textSecondary">{text}</AppText>
            </View>
          ))}
        </ListGroup>
        <ListGroup>
          <SupportRow />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingVertical: SPACING.m },
});
