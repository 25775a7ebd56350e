import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useScreenProtection } from '../../../services/protection/useScreenProtection.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useDismissUnmatchMessage } from '../api.js';

function Card({ matchId, firstName, unmatchMessageId }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { isProtected } = useScreenProtection();
  const dismissal = useDismissUnmatchMessage();
  if (!isProtected) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Icon name="leaf-outline" size={18} color="textSecondary" />
        <AppText role="heading" variant="secondaryBold" color="textSecondary" style={styles.title}>
          {t('chat.unmatch.received', { name: firstName })}
        </AppText>
      </View>
      <AppText>{t(`chat.unmatch.messages.${unmatchMessageId}`)}</AppText>
      <Button
        variant="text"
        label={t('chat.unmatch.dismiss')}
        isLoading={dismissal.isPending}
        onPress={() => dismissal.mutate(matchId)}
        style={styles.button}
      />
      <DoubleTapGuard />
    </View>
  );
}

/** The message that a member left when unmatching, until it is dismissed. The next one follows. */
export function UnmatchMessageCard({ unmatchMessage }) {
  return unmatchMessage ? <Card key={unmatchMessage.matchId} {...unmatchMessage} /> : null;
}

const createStyles = colors => ({
  card: {
    marginHorizontal: SPACING.l,
    marginVertical: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingTop: SPACING.m,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.group,
    backgroundColor: colors.fillSubtle,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s, marginBottom: SPACING.s },
  title: { flex: 1 },
  button: { alignSelf: 'flex-end' },
});
