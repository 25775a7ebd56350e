import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { PHOTO_LIST_PROPS } from '../../../components/lists/photoListProps.js';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { RingedAvatar } from './RingedAvatar.jsx';

export function NewMatchList({ chats, onOpenChat }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <FlatList
      {...PHOTO_LIST_PROPS}
      horizontal
      data={chats}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
      renderItem={({ item: { id, member, isNew, unreadCount } }) => (
        <Touchable
          label={t('chat.list.newMatchLabel', { name: member.firstName })}
          onPress={() => onOpenChat(id)}
          style={styles.match}
        >
          <RingedAvatar member={member} size={60} />
          {(isNew || unreadCount > 0) && <View style={styles.unopenedDot} />}
          <AppText variant="secondaryBold" numberOfLines={1} isCentered style={styles.name}>
            {member.firstName}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const createStyles = colors => ({
  list: { gap: SPACING.s, paddingHorizontal: SPACING.l - SPACING.xs, paddingVertical: SPACING.s },
  match: { width: 80, alignItems: 'center', gap: SPACING.xs },
  name: { alignSelf: 'stretch' },
  unopenedDot: {
    position: 'absolute',
    top: 2,
    end: 6,
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accentFill,
  },
});
