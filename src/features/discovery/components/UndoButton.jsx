import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SHADOWS, SIZES } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useTheme } from '../../../theme/useTheme.js';

/** The button of `undo`, a result of useUndo that has a `lastSwipe`. */
export function UndoButton({ undo: { lastSwipe, isPending, undoSwipe } }) {
  const { t } = useTranslation();
  const { colors, styles } = useTheme(createStyles);
  const isOnline = useIsOnline();
  return (
    <Touchable
      label={t('discovery.undo.action')}
      accessibilityHint={t('discovery.undo.description', { name: lastSwipe.profile.firstName })}
      aria-busy={isPending}
      isDisabled={isPending || !isOnline}
      onPress={undoSwipe}
      style={styles.button}
    >
      {isPending ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon name="arrow-undo" size={20} color="textSecondary" />
      )}
    </Touchable>
  );
}

const createStyles = colors => ({
  button: {
    ...SHADOWS.control,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
});
