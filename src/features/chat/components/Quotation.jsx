import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { getMessageText } from '../messageDisplay.js';

/** The author and the first lines of a quoted `message`. `style` sets its background. */
export function Quotation({ message, memberName, isOnFill, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.quotation, style]}>
      <AppText variant="secondaryBold" color={isOnFill ? 'onFill' : 'accent'} numberOfLines={1}>
        {message.isOwn ? t('chat.message.you') : memberName}
      </AppText>
      <MemberText
        variant="secondary"
        color={isOnFill ? 'onFill' : 'textSecondary'}
        numberOfLines={2}
      >
        {getMessageText(message, t)}
      </MemberText>
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.s + 2,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADII.tile,
  },
});
