import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet.jsx';

/** While it is mounted, leaving the screen first opens a ConfirmSheet with `sheetProps`. */
export function LeaveConfirmation(sheetProps) {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState(null);
  usePreventRemove(true, ({ data }) => setPreventedAction(data.action));

  if (!preventedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      onConfirm={() => navigation.dispatch(preventedAction)}
      onClose={() => setPreventedAction(null)}
    />
  );
}
