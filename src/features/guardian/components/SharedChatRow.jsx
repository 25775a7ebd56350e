import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useToday } from '../../../services/useToday.js';
import { useTheme } from '../../../theme/useTheme.js';
import { formatPreviewTime } from '../../chat/formatChatDates.js';
import { InitialAvatar } from './InitialAvatar.jsx';

export function SharedChatRow({ chat: { matchId, otherMember, lastMessageAt, unreadCount } }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const navigation = useNavigation();
  const time = formatPreviewTime(lastMessageAt, useToday());
  const { firstName, profile } = otherMember;
  const name = profile ? t('common.nameAndAge', { name: firstName, age: profile.age }) : firstName;
  const title = t('guardian.family.chatWith', { name });
  const details = profile
    ? `${profile.profession} · ${profile.city}`
    : t('guardian.family.privateProfile');
  const unreadLabel = unreadCount > 0 && t('chat.list.unreadCount', { count: unreadCount });

  return (
    <Touchable
      label={[title, unreadLabel, details, time].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('GuardianChat', { matchId })}
      style={styles.row}
    >
      <InitialAvatar otherMember={otherMember} size={52} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {details}
        </AppText>
      </View>
      <View style={styles.status}>
        <AppText variant="caption" color="textSecondary">
          {time}
        </AppText>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const createStyles = colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
  status: { alignItems: 'flex-end', gap: SPACING.xs },
});
