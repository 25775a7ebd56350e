import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/fields/Field.jsx';
import { TextField } from '../../../components/fields/TextField.jsx';
import { ReasonList } from '../../../components/lists/ReasonList.jsx';
import { useOptions } from '../../../i18n/useOptions.js';
import { decisionSchema } from '@wiama/common/schemas/moderation.js';

const noteResolver = yupResolver(decisionSchema.pick(['note']));

/**
 * An optional note above `reasons`. A tap on a reason calls `onSubmit({reason, note})`.
 * @param {React.RefObject<string>} props.noteDraftRef Keeps the note while the sheet is closed.
 */
export function ReasonForm({ reasons, pendingReason, noteDraftRef, onSubmit }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const form = useForm({ resolver: noteResolver, defaultValues: { note: noteDraftRef.current } });
  const { field, fieldState } = useController({ control: form.control, name: 'note' });

  function changeNote(note) {
    noteDraftRef.current = note;
    field.onChange(note);
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('moderation.reasonSheet.noteLabel')}
        errorCode={fieldState.error?.message}
        value={field.value}
        onChange={changeNote}
      />
      <Field label={t('moderation.reasonSheet.reasonLabel')}>
        <ReasonList
          options={reasons.map(value => ({
            value,
            label: getOptionLabel('moderationReason', value),
          }))}
          pendingReason={pendingReason}
          onSelect={reason => form.handleSubmit(({ note }) => onSubmit({ reason, note }))()}
        />
      </Field>
    </>
  );
}
