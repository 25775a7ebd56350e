import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { OPTION_ICON_NAMES } from '../../../constants/optionIcons.js';
import { SPACING } from '../../../constants/theme.js';
import { findQuotation, getQuotationTitleKey } from '../quotation.js';

function PriorityList({ priorities, variant }) {
  const { t } = useTranslation();
  return (
    <View>
      {priorities.map(priority => (
        <View key={priority} style={styles.priority}>
          <Icon
            name={OPTION_ICON_NAMES.priorities[priority] ?? 'heart-outline'}
            size={18}
            color="onDark"
          />
          <AppText variant={variant} color="onDark" numberOfLines={1} style={styles.label}>
            {t(`options.priorities.${priority}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The member's own words in up to `lineCount` lines, or their priorities if they wrote none. */
export function CardQuotation({ profile, variant, lineCount }) {
  const { t } = useTranslation();
  const quotation = findQuotation(profile);
  return (
    <View style={styles.quotation}>
      <AppText variant="secondaryBold" color="onDarkSecondary" numberOfLines={1}>
        {t(getQuotationTitleKey(quotation))}
      </AppText>
      {quotation ? (
        <MemberText variant={variant} color="onDark" numberOfLines={lineCount}>
          {quotation.answer}
        </MemberText>
      ) : (
        <PriorityList priorities={profile.priorities.slice(0, lineCount)} variant={variant} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: { gap: SPACING.xs },
  priority: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  label: { flex: 1 },
});
