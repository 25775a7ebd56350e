import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { OperatorGroup } from '../components/OperatorGroup.jsx';
import { SummaryCard } from '../components/SummaryCard.jsx';
import { ICON_NAME_BY_DOCUMENT } from '../legalDocuments.js';

const BULLET = '•';

function LegalSection({ heading, text, items = [] }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="bodyBold">
        {heading}
      </AppText>
      {text && <AppText color="textSecondary">{text}</AppText>}
      {items.map(item => (
        <View key={item} style={styles.item}>
          <AppText aria-hidden color="accent">
            {BULLET}
          </AppText>
          <AppText color="textSecondary" style={styles.itemText}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function LegalDocumentScreen({ route }) {
  const { t } = useTranslation();
  const { document } = route.params;
  const { title, summary, sections } = t(`legal.${document}`, { returnObjects: true });

  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={title} />
      <ScrollBody gutter={SPACING.m}>
        <SummaryCard iconName={ICON_NAME_BY_DOCUMENT[document]} {...summary} />
        <ListGroup>
          {Object.entries(sections).map(([sectionName, section]) => (
            <LegalSection key={sectionName} {...section} />
          ))}
        </ListGroup>
        <OperatorGroup />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.s, paddingVertical: SPACING.m },
  item: { flexDirection: 'row', gap: SPACING.s },
  itemText: { flex: 1 },
});
