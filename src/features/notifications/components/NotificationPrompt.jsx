import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useTheme } from '../../../theme/useTheme.js';
import { usePermissionQuery, useRequestPermission } from '../api.js';
import { usePromptDismissal } from '../hooks/usePromptDismissal.js';

/**
 * Explains notifications before the system asks for the permission, and links to the system
 * settings after a refusal. It draws nothing once the permission is granted.
 */
export function NotificationPrompt({
  titleKey = 'notifications.prompt.title',
  isDismissible = true,
  style,
}) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { crashReporter, permissions } = useServices();
  const { data: hasPermission } = usePermissionQuery();
  const { mutate: requestPermission, data: wasGranted, isPending } = useRequestPermission();
  const { isDismissed, dismissPrompt } = usePromptDismissal();

  const isShown = hasPermission === false && (!isDismissible || isDismissed === false);
  if (!isShown) {
    return null;
  }

  const wasRefused = wasGranted === false;
  const action = wasRefused
    ? {
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings().catch(crashReporter.recordError),
      }
    : { label: t('notifications.prompt.enable'), onPress: () => requestPermission() };

  return (
    <View style={[styles.card, style]}>
      <RowLayout
        iconName={wasRefused ? 'notifications-off' : 'notifications'}
        label={t(wasRefused ? 'notifications.prompt.refusedTitle' : titleKey)}
        labelVariant="bodyBold"
        description={t(
          wasRefused ? 'notifications.prompt.refusedMessage' : 'notifications.prompt.message',
        )}
      />
      <View style={styles.actions}>
        {isDismissible && (
          <Button
            variant="text"
            label={t('notifications.prompt.dismiss')}
            onPress={() => dismissPrompt()}
          />
        )}
        <Button {...action} isLoading={isPending} style={styles.mainAction} />
      </View>
    </View>
  );
}

const createStyles = colors => ({
  card: {
    paddingHorizontal: SPACING.m,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  mainAction: { minHeight: SIZES.touchTarget, borderRadius: RADII.tile },
});
