import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useDecideItem } from '../api.js';
import { getDecisionOptions } from '../getDecisionOptions.js';
import { ReasonForm } from './ReasonForm.jsx';

export function DecisionActions({ queue, item, onSkip }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isOnline = useIsOnline();
  const decideItem = useDecideItem(queue, item);
  const [sheetDecision, setSheetDecision] = useState(null);
  const noteDraftRef = useRef('');
  const options = getDecisionOptions(queue, item);
  const isDisabled = !isOnline || decideItem.isPending || decideItem.isSuccess;

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <Button
          label={t(options.reject.labelKey)}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => setSheetDecision('reject')}
          style={styles.mainButton}
        />
        <Button
          label={t(options.approve.labelKey)}
          isDisabled={isDisabled}
          onPress={() => decideItem.mutate({ decision: 'approve' })}
          style={styles.mainButton}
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
        {onSkip && (
          <Button
            label={t('moderation.skip')}
            variant="text"
            onPress={onSkip}
            style={styles.textButton}
          />
        )}
      </View>
      <DoubleTapGuard />
      {sheetDecision && (
        <BottomSheet
          title={t(options[sheetDecision].labelKey)}
          onClose={() => setSheetDecision(null)}
        >
          <AppText color="textSecondary">{t(options[sheetDecision].messageKey)}</AppText>
          <ReasonForm
            reasons={options[sheetDecision].reasons}
            pendingReason={decideItem.isPending ? decideItem.variables.reason : null}
            noteDraftRef={noteDraftRef}
            onSubmit={fields => decideItem.mutate({ decision: sheetDecision, ...fields })}
          />
        </BottomSheet>
      )}
    </View>
  );
}

const createStyles = colors => ({
  actions: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.m,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  row: { flexDirection: 'row', gap: SPACING.s },
  mainButton: { flex: 1, paddingHorizontal: SPACING.s, paddingVertical: SPACING.xs },
  textButton: { flexGrow: 1, flexShrink: 1 },
});
