import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { SwitchRow } from '../../../components/lists/SwitchRow.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useFilterOptions } from '../hooks/useFilterOptions.js';
import { FilterRow, LockedFilterRow } from './FilterRow.jsx';
import { ADVANCED_FILTERS } from '@wiama/common/enums.js';

const ICON_NAMES = {
  practiceLevels: 'moon-outline',
  familyStatuses: 'people-outline',
  origins: 'earth-outline',
  languages: 'language-outline',
  educations: 'school-outline',
};

/** The five Premium filters, below their switch. A row calls `onFilterPress(filterName)`. */
export function AdvancedFilters({ value: preferences, isLocked, onChange, onFilterPress }) {
  const { t } = useTranslation();
  const { getValueLabels } = useFilterOptions();
  const Row = isLocked ? LockedFilterRow : FilterRow;

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyBold">
          {t('preferences.advanced')}
        </AppText>
        <Badge tone="warning" iconName="diamond-outline" label={t('preferences.premium')} />
      </View>
      <ListGroup isInset>
        {isLocked ? (
          <LockedFilterRow
            iconName="color-filter-outline"
            label={t('preferences.softFilters')}
            onPress={() => onFilterPress('useSoftFilters')}
          />
        ) : (
          <SwitchRow
            label={t('preferences.softFilters')}
            description={t('preferences.softFiltersDescription')}
            value={preferences.useSoftFilters}
            onChange={useSoftFilters => onChange({ ...preferences, useSoftFilters })}
          />
        )}
        {ADVANCED_FILTERS.map(filterName => (
          <Row
            key={filterName}
            iconName={ICON_NAMES[filterName]}
            label={t(`preferences.filters.${filterName}`)}
            selectedLabels={getValueLabels(filterName, preferences[filterName])}
            emptyText={t('preferences.anyValue')}
            onPress={() => onFilterPress(filterName)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.s },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
