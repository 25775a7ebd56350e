import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';
import { RowLayout } from './RowLayout.jsx';

/** One of several exclusive options. Other props are those of RowLayout. */
export function RadioRow({ isSelected, onPress, ...rowProps }) {
  return (
    <Touchable
      role="radio"
      label={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <RowLayout {...rowProps}>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={26}
          color={isSelected ? 'accent' : 'borderStrong'}
        />
      </RowLayout>
    </Touchable>
  );
}
