import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { ChatHeaderBar } from '../../chat/components/ChatHeader.jsx';
import { formatPossessive } from '../../chat/guardianDisplay.js';
import { InitialAvatar } from './InitialAvatar.jsx';

function MembersButton({ chat: { member, otherMember } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, firstName, profile } = otherMember;
  const title = t('guardian.chat.title', { name: member.firstName, otherName: firstName });
  const subtitle = profile
    ? t('guardian.chat.viewProfile', { possessive: formatPossessive(t, firstName) })
    : t('guardian.family.privateProfile');
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      disabled={!profile}
      onPress={() => navigation.navigate('GuardianProfile', { userId })}
      style={styles.members}
    >
      <InitialAvatar otherMember={otherMember} size={SIZES.touchTarget} />
      <View style={styles.texts}>
        <AppText variant="headline" numberOfLines={1}>
          {title}
        </AppText>
        <AppText
          variant="secondaryBold"
          color={profile ? 'accent' : 'textSecondary'}
          numberOfLines={1}
        >
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Without a `chat`, which is loading or no longer shared, it holds only the back button. */
export function SharedChatHeader({ chat }) {
  return <ChatHeaderBar>{chat && <MembersButton chat={chat} />}</ChatHeaderBar>;
}

const styles = StyleSheet.create({
  members: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
