import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useScreenProtection } from '../../../services/protection/useScreenProtection.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showToast } from '../../../services/toasts.js';
import { useTheme } from '../../../theme/useTheme.js';
import { CONTACT_ICON_NAMES } from '../contactDetails.js';
import { useWriteErrorHandler } from '../hooks/useWriteErrorHandler.js';

/** Warns about a number or link from listContactDetails, then opens or copies it. */
export function ContactSheet({ contactDetail: { type, text, url }, onClose }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { clipboard } = useServices();
  const { isProtected } = useScreenProtection();
  const handleWriteError = useWriteErrorHandler();

  // openURL rejects with the same error if no app has the scheme and if the iOS call prompt is cancelled.
  function openUrl() {
    Linking.openURL(url).then(onClose, () =>
      showToast(t(`chat.contact.${type}.notOpened`), { iconName: 'alert-circle' }),
    );
  }

  async function copyText() {
    await clipboard.copyText(text);
    onClose();
    showToast(t(`chat.contact.${type}.copied`));
  }

  const buttons = (
    <>
      <Button
        iconName={CONTACT_ICON_NAMES[type]}
        label={t(`chat.contact.${type}.open`)}
        onPress={openUrl}
      />
      <Button
        variant="secondary"
        iconName="copy-outline"
        label={t('chat.contact.copy')}
        onPress={() => copyText().catch(handleWriteError)}
      />
    </>
  );

  return (
    <BottomSheet title={t(`chat.contact.${type}.title`)} footer={buttons} onClose={onClose}>
      {/* The warning is first, so that a long address cannot push it off the screen. */}
      <Notice iconName="warning" message={t(`chat.contact.${type}.warning`)} />
      {isProtected && (
        <View style={styles.destination}>
          <AppText variant="headline" isCentered>
            {type === 'link' ? url : text}
          </AppText>
        </View>
      )}
    </BottomSheet>
  );
}

const createStyles = colors => ({
  destination: { padding: SPACING.m, borderRadius: RADII.tile, backgroundColor: colors.fill },
});
