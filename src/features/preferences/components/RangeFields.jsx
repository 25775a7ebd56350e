import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SliderField } from './SliderField.jsx';
import { MAX_AGE, MAX_DISTANCE_KM, MIN_AGE, MIN_DISTANCE_KM } from '@wiama/common/limits.js';

const AGE_STEPS = Array.from({ length: MAX_AGE - MIN_AGE + 1 }, (_value, index) => MIN_AGE + index);
// Steps grow with the distance, so that half of the track covers the nearest 50 km.
// prettier-ignore
const DISTANCE_STEPS_KM = [
  MIN_DISTANCE_KM, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 250, 300, 400, MAX_DISTANCE_KM,
];

/** The age and distance sliders. Moving one age past the other moves both. */
export function RangeFields({ value, onChange }) {
  const { t } = useTranslation();
  const { ageMin, ageMax, maxDistanceKm } = value;
  return (
    <View>
      <SliderField
        label={t('preferences.ageMin')}
        steps={AGE_STEPS}
        value={ageMin}
        valueText={t('preferences.age', { age: ageMin })}
        onChange={age => onChange({ ...value, ageMin: age, ageMax: Math.max(age, ageMax) })}
      />
      <SliderField
        label={t('preferences.ageMax')}
        steps={AGE_STEPS}
        value={ageMax}
        valueText={t('preferences.age', { age: ageMax })}
        onChange={age => onChange({ ...value, ageMin: Math.min(age, ageMin), ageMax: age })}
      />
      <SliderField
        label={t('preferences.maxDistance')}
        steps={DISTANCE_STEPS_KM}
        value={maxDistanceKm}
        valueText={t('preferences.distance', { distanceKm: maxDistanceKm })}
        onChange={distanceKm => onChange({ ...value, maxDistanceKm: distanceKm })}
      />
    </View>
  );
}
