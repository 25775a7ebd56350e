import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useTodayDate } from '../hooks/useTodayDate.js';
import { calculateAge } from '@wiama/common/age.js';

const AVATAR_SIZE = 96;
const VERIFICATION_BADGES = {
  none: { tone: 'warning', iconName: 'shield-outline' },
  pending: { tone: 'warning', iconName: 'time' },
  verified: { tone: 'success', iconName: 'shield-checkmark' },
  rejected: { tone: 'destructive', iconName: 'shield-outline' },
};

/** The member's portrait, name, age and verification. The portrait overlaps the view above. */
export function ProfileHeader({ profile, mainPhoto }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const age = calculateAge(profile.birthDate, useTodayDate());
  return (
    <View style={styles.header}>
      <View style={styles.avatarBorder}>
        <MemberPhoto isThumbnail photo={mainPhoto} style={styles.avatar} />
      </View>
      <AppText role="heading" variant="smallTitle" isCentered>
        {t('common.nameAndAge', { name: profile.firstName, age })}
      </AppText>
      <Badge
        label={t(`profile.verification.${profile.verification}`)}
        {...VERIFICATION_BADGES[profile.verification]}
      />
    </View>
  );
}

const createStyles = colors => ({
  header: { alignItems: 'center', gap: SPACING.xs, marginTop: -AVATAR_SIZE / 2 - SPACING.xs },
  avatarBorder: { padding: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.card },
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADII.pill },
});
