import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useChatClient } from '../ChatProvider.jsx';
import { useWriteErrorHandler } from '../hooks/useWriteErrorHandler.js';

function ActionButton({ onPress, ...badgeProps }) {
  return (
    <Touchable label={badgeProps.label} onPress={onPress} style={styles.button}>
      <Badge {...badgeProps} />
    </Touchable>
  );
}

export function FailedMessageActions({ recordId }) {
  const { t } = useTranslation();
  const { deleteFailedMessage, retryMessage } = useChatClient();
  const handleWriteError = useWriteErrorHandler();
  return (
    <View style={styles.actions}>
      <ActionButton
        tone="neutral"
        iconName="trash-outline"
        label={t('chat.message.delete')}
        onPress={() => deleteFailedMessage(recordId).catch(handleWriteError)}
      />
      <ActionButton
        iconName="refresh"
        label={t('common.retry')}
        onPress={() => retryMessage(recordId).catch(handleWriteError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.s },
  button: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
