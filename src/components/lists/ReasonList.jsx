import { ActivityIndicator, View } from 'react-native';
import { useIsOnline } from '../../services/deviceStatus.js';
import { useScreenLock } from '../../services/screenLock.jsx';
import { useTheme } from '../../theme/useTheme.js';
import { OfflineNotice } from '../OfflineNotice.jsx';
import { Touchable } from '../Touchable.jsx';
import { RowLayout } from './RowLayout.jsx';

const ICON_NAMES_BY_REASON = {
  fake: 'person-remove-outline',
  identity_mismatch: 'people-outline',
  inappropriate: 'eye-off-outline',
  harassment: 'hand-left-outline',
  scam: 'cash-outline',
  no_face: 'scan-outline',
  low_quality: 'image-outline',
  contact_details: 'call-outline',
  underage: 'calendar-outline',
  other: 'ellipsis-horizontal',
};

/**
 * Report or moderation reasons, each submitted by one tap.
 * @param {{value: string, label: string}[]} props.options
 * @param {string} [props.pendingReason] The reason being submitted. It locks the screen.
 */
export function ReasonList({ options, pendingReason, onSelect }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  useScreenLock(Boolean(pendingReason));
  return (
    <View>
      <OfflineNotice />
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          label={label}
          aria-busy={value === pendingReason}
          isDisabled={Boolean(pendingReason) || !isOnline}
          onPress={() => onSelect(value)}
        >
          <RowLayout iconName={ICON_NAMES_BY_REASON[value]} label={label}>
            {value === pendingReason && <ActivityIndicator color={colors.accent} />}
          </RowLayout>
        </Touchable>
      ))}
    </View>
  );
}
