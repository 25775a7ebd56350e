import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BackButton } from '../../../components/BackButton.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useIsTyping } from '../hooks/useIsTyping.js';
import { MemberAvatar } from './MemberAvatar.jsx';

function MemberButton({ chat, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isTyping = useIsTyping(chat.id);
  const label = t('chat.viewProfileLabel', { name: chat.member.firstName });
  return (
    <Touchable
      label={isTyping ? `${label}, ${t('chat.typing')}` : label}
      onPress={onPress}
      style={styles.member}
    >
      <MemberAvatar member={chat.member} size={SIZES.touchTarget} />
      <View style={styles.texts}>
        <AppText variant="headline" numberOfLines={1}>
          {chat.member.firstName}
        </AppText>
        {isTyping && (
          <AppText variant="secondary" color="accent" numberOfLines={1}>
            {t('chat.typing')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function UnavailableMember({ member }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.member}>
      <MemberAvatar member={member} size={SIZES.touchTarget} />
      <AppText role="heading" variant="headline" numberOfLines={1} style={styles.texts}>
        {member.firstName}
      </AppText>
    </View>
  );
}

/** The back button, followed by any `children` above a divider. */
export function ChatHeaderBar({ children }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={[styles.header, children && styles.divider]}>
      <BackButton />
      {children}
    </View>
  );
}

/** Without a `chat`, which is loading or has ended, it holds only the back button. */
export function ChatHeader({ chat, onOpenProfile, onOpenMenu }) {
  const { t } = useTranslation();
  return (
    <ChatHeaderBar>
      {chat && (
        <>
          {chat.isUnavailable ? (
            <UnavailableMember member={chat.member} />
          ) : (
            <MemberButton chat={chat} onPress={onOpenProfile} />
          )}
          <IconButton iconName="ellipsis-vertical" label={t('chat.menu')} onPress={onOpenMenu} />
        </>
      )}
    </ChatHeaderBar>
  );
}

const createStyles = colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.m,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.sm,
  },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  member: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flexShrink: 1 },
});
