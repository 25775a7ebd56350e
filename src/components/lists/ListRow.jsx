import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';
import { RowLayout } from './RowLayout.jsx';

/** A pressable row with an optional `value` at its end. Other props are those of RowLayout. */
export function ListRow({ value, hasChevron = true, isDisabled, onPress, ...rowProps }) {
  const accessibleLabel = [rowProps.label, rowProps.description, value].filter(Boolean).join(', ');
  return (
    <Touchable label={accessibleLabel} isDisabled={isDisabled} onPress={onPress}>
      <RowLayout {...rowProps}>
        {Boolean(value) && (
          <AppText variant="secondary" color="textSecondary">
            {value}
          </AppText>
        )}
        {hasChevron && <Icon name="chevron-forward" size={18} color="borderStrong" />}
      </RowLayout>
    </Touchable>
  );
}
