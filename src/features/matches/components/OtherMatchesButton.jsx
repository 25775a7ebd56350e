import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { MemberAvatar } from '../../chat/components/MemberAvatar.jsx';
import { useUnseenChats } from '../../chat/hooks/useUnseenChats.js';

const MAX_AVATAR_COUNT = 3;

/** Mentions the new matches other than `matchId`, since only one Match screen opens for several. */
export function OtherMatchesButton({ matchId, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const otherChats = useUnseenChats().newChats.filter(chat => chat.id !== matchId);
  if (otherChats.length === 0) {
    return null;
  }
  const label = t('matches.others', { count: otherChats.length });
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <View style={styles.avatars}>
        {otherChats.slice(0, MAX_AVATAR_COUNT).map(chat => (
          <View key={chat.id} style={styles.avatar}>
            <MemberAvatar member={chat.member} size={28} />
          </View>
        ))}
      </View>
      <AppText variant="secondaryBold" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const createStyles = colors => ({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.s,
    marginTop: SPACING.xs,
    paddingStart: SPACING.m,
    paddingEnd: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  avatars: { flexDirection: 'row' },
  avatar: { marginStart: -10, borderRadius: RADII.pill, borderWidth: 2, borderColor: colors.card },
  label: { flexShrink: 1 },
});
