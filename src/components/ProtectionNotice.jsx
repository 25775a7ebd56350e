import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { Badge } from './Badge.jsx';
import { Button } from './Button.jsx';
import { RowLayout } from './lists/RowLayout.jsx';
import { BottomSheet } from './sheets/BottomSheet.jsx';
import { Touchable } from './Touchable.jsx';

const ICON_NAME_BY_TOPIC = {
  screenshots: 'lock-closed-outline',
  recording: 'videocam-off-outline',
  limits: 'camera-outline',
};

function ExplanationSheet({ onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'protection.explanation' });
  return (
    <BottomSheet
      title={t('title')}
      footer={<Button variant="secondary" label={t('dismiss')} onPress={onClose} />}
      onClose={onClose}
    >
      <View>
        {Object.entries(ICON_NAME_BY_TOPIC).map(([topic, iconName]) => (
          <RowLayout
            key={topic}
            iconName={iconName}
            label={t(`${topic}.title`)}
            labelVariant="bodyBold"
            description={t(`${topic}.message`)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

/** Says that screenshot protection is on, and explains it when pressed. */
export function ProtectionNotice() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('protection.active')}
        accessibilityHint={t('protection.activeHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Badge
          tone="neutral"
          iconName="lock-closed"
          endIconName="information-circle-outline"
          label={t('protection.active')}
        />
      </Touchable>
      {isSheetOpen && <ExplanationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%', padding: SPACING.s },
});
