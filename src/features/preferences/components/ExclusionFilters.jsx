import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { Button } from '../../../components/Button.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
import { EXCLUSION_FILTER_ICON_NAMES } from '../../../constants/optionIcons.js';
import { listAvailableFilters, listEffectiveFilters } from '../exclusionFilters.js';
import { ExclusionSwitch } from './ExclusionSwitch.jsx';
import { FilterRow } from './FilterRow.jsx';
import { MAX_EXCLUSION_FILTER_COUNT } from '@wiama/common/limits.js';
import { EXCLUSION_FILTERS } from '@wiama/common/marriagePlans.js';

function getTopicKey(name) {
  return name === 'smoking' ? 'profile.fields.smoking' : `marriagePlans.${name}.topic`;
}

/** The row of Filters that lists `value`, the exclusionFilters of a member with `plans`. */
export function ExclusionFiltersRow({ value, plans, onPress }) {
  const { t } = useTranslation();
  return (
    <ListGroup isInset>
      <FilterRow
        iconName="hand-left-outline"
        label={t('preferences.exclusions.title')}
        selectedLabels={listEffectiveFilters(value, plans).map(name => t(getTopicKey(name)))}
        emptyText={t('preferences.exclusions.none')}
        onPress={onPress}
      />
    </ListGroup>
  );
}

/** Edits `value`, the exclusionFilters of a member with `plans`. */
export function ExclusionFiltersSheet({ value, plans, onChange, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availableFilters = listAvailableFilters(plans);
  const counter = {
    current: listEffectiveFilters(value, plans).length,
    total: MAX_EXCLUSION_FILTER_COUNT,
  };

  return (
    <BottomSheet
      title={t('preferences.exclusions.title')}
      headerAction={<Badge label={t('common.countOfTotal', counter)} />}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText variant="secondary" color="textSecondary">
        {t('preferences.exclusions.description')}
      </AppText>
      <View>
        {availableFilters.map(name => (
          <ExclusionSwitch
            key={name}
            name={name}
            iconName={EXCLUSION_FILTER_ICON_NAMES[name]}
            label={t(getTopicKey(name))}
            labelVariant="bodyBold"
            plans={plans}
            value={value}
            onChange={onChange}
          />
        ))}
      </View>
      {availableFilters.length < EXCLUSION_FILTERS.length && (
        <ListGroup isInset>
          <ListRow
            label={t('preferences.exclusions.editPlans')}
            labelVariant="bodyBold"
            description={t('preferences.exclusions.editPlansDescription')}
            onPress={() => navigation.navigate('EditProfileSection', { section: 'marriagePlans' })}
          />
        </ListGroup>
      )}
    </BottomSheet>
  );
}
