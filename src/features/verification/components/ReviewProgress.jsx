import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';

const ICON_SIZE = 26;
const ICONS_BY_STATE = {
  done: { name: 'checkmark-circle', color: COLORS.success },
  current: { name: 'time', color: COLORS.warning },
  next: { name: 'ellipse-outline', color: COLORS.borderStrong },
};

function ReviewStep({ name, state }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.step}>
      <Icon {...ICONS_BY_STATE[state]} size={ICON_SIZE} />
      <AppText variant={state === 'next' ? 'body' : 'bodyBold'} style={styles.label}>
        {t(`verification.progress.steps.${name}`)}
      </AppText>
      <AppText variant="secondary" color={COLORS.textSecondary}>
        {t(`verification.progress.states.${state}`)}
      </AppText>
    </View>
  );
}

export function ReviewProgress({ isVerified }) {
  return (
    <View style={styles.card}>
      <ReviewStep name="sent" state="done" />
      <View style={styles.connector} />
      <ReviewStep name="review" state={isVerified ? 'done' : 'current'} />
      <View style={styles.connector} />
      <ReviewStep name="badge" state={isVerified ? 'done' : 'next'} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.m,
    borderRadius: RADII.group,
    backgroundColor: COLORS.groupedBackground,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  connector: {
    width: 2,
    height: SPACING.m,
    marginLeft: ICON_SIZE / 2 - 1,
    backgroundColor: COLORS.border,
  },
});
