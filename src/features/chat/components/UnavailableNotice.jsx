import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { SPACING } from '../../../constants/theme.js';

/** Replaces the composer of an unavailable chat, and its message list too if `isChatEmpty`. */
export function UnavailableNotice({ member, isChatEmpty, onOpenMenu }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.unavailable' });
  const content = {
    iconName: 'pause-circle-outline',
    title: t('title'),
    message: t('message', { name: member.firstName }),
  };
  const action = { variant: 'secondary', label: t('action'), onPress: onOpenMenu };

  if (isChatEmpty) {
    return <EmptyState {...content} action={action} />;
  }
  return (
    <View style={styles.footer}>
      <Notice {...content} tone="neutral" />
      <Button {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.s, paddingHorizontal: SPACING.m, paddingVertical: SPACING.s },
});
