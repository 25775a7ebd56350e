import { yupResolver } from '@hookform/resolvers/yup';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../../components/BackButton.jsx';
import { Button } from '../../../components/Button.jsx';
import { TextField } from '../../../components/fields/TextField.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { showToast } from '../../../services/toasts.js';
import { useAddReportNote } from '../api.js';
import { StatusHeading } from '../components/StatusHeading.jsx';
import { MAX_NOTE_LENGTH } from '@wiama/common/limits.js';
import { reportNoteSchema } from '@wiama/common/schemas/safety.js';

export function ReportSentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reportId, name } = route.params;
  const addNote = useAddReportNote(reportId);
  const form = useForm({ resolver: yupResolver(reportNoteSchema), defaultValues: { note: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  const [preventedAction, setPreventedAction] = useState(null);
  const hasNote = field.value.trim() !== '';
  const submitNote = form.handleSubmit(fields => addNote.mutate(fields));

  usePreventRemove(hasNote && !addNote.isSuccess, ({ data }) => setPreventedAction(data.action));

  // An effect, because usePreventRemove allows leaving only after the next render.
  useEffect(() => {
    if (addNote.isSuccess) {
      showToast(t('safety.reportSent.noteSent'));
      navigation.goBack();
    }
  }, [addNote.isSuccess, navigation, t]);

  return (
    <Screen>
      <ScrollBody
        footer={
          <Button
            label={t(hasNote ? 'safety.reportSent.sendNote' : 'common.done')}
            isLoading={addNote.isPending}
            onPress={() => (hasNote ? submitNote() : navigation.goBack())}
          />
        }
      >
        <StatusHeading
          iconName="shield-checkmark"
          title={t('safety.reportSent.title')}
          message={t('safety.reportSent.message', { name })}
        >
          <BackButton isClose />
        </StatusHeading>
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
      {preventedAction && (
        <ConfirmSheet
          title={t('safety.reportSent.discardTitle')}
          message={t('safety.reportSent.discardMessage')}
          confirmLabel={t('safety.reportSent.discard')}
          isDestructive
          onConfirm={() => navigation.dispatch(preventedAction)}
          onClose={() => setPreventedAction(null)}
        />
      )}
    </Screen>
  );
}
