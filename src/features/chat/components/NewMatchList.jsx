import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SPACING } from '../../../constants/theme.js';
import { RingedAvatar } from './RingedAvatar.jsx';

export function NewMatchList({ chats, onOpenChat }) {
  const { t } = useTranslation();
  return (
    <FlatList
      horizontal
      data={chats}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
      renderItem={({ item: { id, member } }) => (
        <Touchable
          label={t('chat.list.newMatchLabel', { name: member.firstName })}
          onPress={() => onOpenChat(id)}
          style={styles.match}
        >
          <RingedAvatar member={member} size={60} />
          <AppText variant="secondaryBold" numberOfLines={1} isCentered style={styles.name}>
            {member.firstName}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.s, paddingHorizontal: SPACING.l - SPACING.xs, paddingVertical: SPACING.s },
  match: { width: 80, alignItems: 'center', gap: SPACING.xs },
  name: { alignSelf: 'stretch' },
});
