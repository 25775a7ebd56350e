import { useTranslation } from 'react-i18next';
import { toggleValue } from '../../../components/fields/toggleValue.js';
import { SwitchRow } from '../../../components/lists/SwitchRow.jsx';
import { findOppositeAnswer, listEffectiveFilters } from '../exclusionFilters.js';
import { MAX_EXCLUSION_FILTER_COUNT } from '@wiama/common/limits.js';

function describeExclusion(t, name, plans) {
  if (name === 'smoking') {
    return t('preferences.exclusions.hideSmokers');
  }
  const answer = t(`marriagePlans.${name}.answers.${findOppositeAnswer(plans, name)}`);
  return t('preferences.exclusions.hideAnswer', { answer });
}

/**
 * Toggles the deal-breaker `name` in `value`, the exclusionFilters of a member with `plans`. Other
 * props are those of RowLayout.
 */
export function ExclusionSwitch({ name, plans, value, onChange, ...rowProps }) {
  const { t } = useTranslation();
  const exclusionFilters = listEffectiveFilters(value, plans);
  const isOn = exclusionFilters.includes(name);
  const isDisabled = !isOn && exclusionFilters.length >= MAX_EXCLUSION_FILTER_COUNT;
  return (
    <SwitchRow
      {...rowProps}
      description={
        isDisabled
          ? t('preferences.exclusions.limitReached', { limit: MAX_EXCLUSION_FILTER_COUNT })
          : describeExclusion(t, name, plans)
      }
      value={isOn}
      isDisabled={isDisabled}
      onChange={() => onChange(toggleValue(exclusionFilters, name))}
    />
  );
}
