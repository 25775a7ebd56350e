import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../../components/BackButton.jsx';
import { Button } from '../../../components/Button.jsx';
import { TextField } from '../../../components/fields/TextField.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { LeaveConfirmation } from '../../../components/sheets/LeaveConfirmation.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useFormSubmission } from '../../../services/http/useFormSubmission.js';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { showToast } from '../../../services/toasts.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';
import { useAddReportNote } from '../api.js';
import { StatusHeading } from '../components/StatusHeading.jsx';
import { MAX_NOTE_LENGTH } from '@wiama/common/limits.js';
import { reportNoteSchema } from '@wiama/common/schemas/safety.js';
import { cleanText } from '@wiama/common/text.js';

export function ReportSentScreen({ route }) {
  const { t } = useTranslation();
  const { reportId, name, isFromGuardian } = route.params;
  const isOnline = useIsOnline();
  const addNote = useAddReportNote(reportId);
  const form = useForm({ resolver: yupResolver(reportNoteSchema), defaultValues: { note: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  const closeScreen = useScreenCloser();
  const hasNote = cleanText(field.value) !== '';
  const submitNote = form.handleSubmit(fields => addNote.mutate(fields));

  useFormSubmission(addNote, submitNote);
  useOnSuccess(addNote.isSuccess, () => {
    showToast(t('safety.reportSent.noteSent'));
    closeScreen();
  });

  return (
    <Screen>
      <View style={styles.header}>
        <BackButton isClose />
      </View>
      <ScrollBody
        footer={
          <Button
            label={t(hasNote ? 'safety.reportSent.sendNote' : 'common.done')}
            isLoading={addNote.isPending}
            isDisabled={hasNote && !isOnline}
            onPress={hasNote ? submitNote : closeScreen}
          />
        }
      >
        <StatusHeading
          iconName="shield-checkmark"
          title={t('safety.reportSent.title')}
          message={t('safety.reportSent.message', {
            name,
            context: isFromGuardian ? 'guardian' : undefined,
          })}
        />
        <TextField
          multiline
          label={t('safety.reportSent.noteLabel')}
          hint={t('safety.reportSent.noteHint')}
          counterLimit={MAX_NOTE_LENGTH}
          errorCode={fieldState.error?.message}
          value={field.value}
          onChange={field.onChange}
        />
      </ScrollBody>
      {hasNote && !addNote.isSuccess && (
        <LeaveConfirmation
          title={t('safety.reportSent.discardTitle')}
          message={t('safety.reportSent.discardMessage')}
          confirmLabel={t('safety.reportSent.discard')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.l, paddingTop: SPACING.s, paddingBottom: SPACING.sm },
});
