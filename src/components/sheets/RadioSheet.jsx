import { View } from 'react-native';
import { RadioRow } from '../lists/RadioRow.jsx';
import { BottomSheet } from './BottomSheet.jsx';

/**
 * A sheet that chooses one of `options`, each holding its `value` and the props of a RadioRow.
 * `children` render above them.
 */
export function RadioSheet({ title, options, selectedValue, onSelect, onClose, children }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, ...rowProps }) => (
          <RadioRow
            key={value}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            {...rowProps}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
