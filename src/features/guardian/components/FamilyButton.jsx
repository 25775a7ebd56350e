import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useSharedChats } from '../sharedChatApi.js';

/** Opens Family, with its unread count, for a member who is also a guardian. */
export function FamilyButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: chats = [] } = useSharedChats();
  const unreadCount = chats.reduce((total, chat) => total + chat.unreadCount, 0);
  const title = t('guardian.family.title');
  return (
    <IconButton
      iconName="people-outline"
      label={unreadCount > 0 ? t('common.tabWithBadge', { title, count: unreadCount }) : title}
      onPress={() => navigation.navigate('Family')}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -SPACING.xs, end: -SPACING.xs },
});
