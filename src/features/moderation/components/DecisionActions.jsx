import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useScreenLock } from '../../../services/screenLock.jsx';
import { useDecideItem } from '../api.js';
import { getDecisionOptions } from '../getDecisionOptions.js';
import { ReasonForm } from './ReasonForm.jsx';

const MAX_HALF_WIDTH_LABEL_LENGTH = 12;

/** One of two buttons in a row. It takes half of the width, or more for a `label` that would wrap. */
function MainButton({ label, ...props }) {
  const flex = Math.max(label.length, MAX_HALF_WIDTH_LABEL_LENGTH);
  return <Button {...props} label={label} style={[styles.mainButton, { flex }]} />;
}

/** The decisions on `item`, and Skip. `onClosed` is that of useDecideItem. */
export function DecisionActions({ item, isAwaitingNextItem, onClosed, onSkip }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const approveItem = useDecideItem(item, onClosed);
  const [sheetDecision, setSheetDecision] = useState(null);
  const noteDraftRef = useRef('');
  const options = getDecisionOptions(item);
  const isDisabled = !isOnline || approveItem.isPending || isAwaitingNextItem;
  useScreenLock(approveItem.isPending);

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <MainButton
          label={t(options.reject.labelKey)}
          variant="warning"
          isDisabled={isDisabled}
          onPress={() => setSheetDecision('reject')}
        />
        <MainButton
          label={t(options.approve.labelKey)}
          variant="success"
          iconName={options.approve.iconName}
          isLoading={approveItem.isPending}
          isDisabled={isDisabled}
          onPress={() => approveItem.mutate({ decision: 'approve' })}
        />
      </View>
      <View style={styles.row}>
        <Button
          label={t(options.suspend.labelKey)}
          variant="destructiveText"
          isDisabled={isDisabled}
          onPress={() => setSheetDecision('suspend')}
          style={styles.textButton}
        />
        <Button
          label={t('moderation.skip')}
          variant="neutralText"
          isDisabled={isDisabled}
          onPress={onSkip}
          style={styles.textButton}
        />
      </View>
      <DoubleTapGuard />
      {sheetDecision && !isAwaitingNextItem && (
        <BottomSheet
          title={t(options[sheetDecision].labelKey)}
          onClose={() => setSheetDecision(null)}
        >
          <AppText color="textSecondary">{t(options[sheetDecision].messageKey)}</AppText>
          <ReasonForm
            item={item}
            decision={sheetDecision}
            options={options[sheetDecision]}
            noteDraftRef={noteDraftRef}
            onClosed={onClosed}
          />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.s },
  mainButton: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  textButton: { flex: 1 },
});
