import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiChipField } from '../../../components/fields/ChipField.jsx';
import { Field } from '../../../components/fields/Field.jsx';
import { TextField } from '../../../components/fields/TextField.jsx';
import { ReasonList } from '../../../components/lists/ReasonList.jsx';
import { useOptions } from '../../../i18n/useOptions.js';
import { useFormSubmission } from '../../../services/http/useFormSubmission.js';
import { useDecideItem } from '../api.js';
import { decisionSchema } from '@wiama/common/schemas/moderation.js';

const noteResolver = yupResolver(decisionSchema.pick(['note']));

/**
 * The fields to correct and a note, above reasons. A tap on a reason sends `decision` on `item`.
 * @param {object} props.options That decision's part of getDecisionOptions.
 * @param {React.RefObject<string>} props.noteDraftRef Keeps the note while the sheet is closed.
 */
export function ReasonForm({ item, decision, options, noteDraftRef, onClosed }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const { reasons, fields = [], selectedFields } = options;
  const [rejectedFields, setRejectedFields] = useState(selectedFields);
  const decideItem = useDecideItem(item, onClosed);
  const { control, handleSubmit } = useForm({
    resolver: noteResolver,
    defaultValues: { note: noteDraftRef.current },
  });
  const { field, fieldState } = useController({ control, name: 'note' });
  useFormSubmission(decideItem, () => submitReason(decideItem.variables.reason));

  function submitReason(reason) {
    handleSubmit(({ note }) => decideItem.mutate({ decision, reason, note, rejectedFields }))();
  }

  function changeNote(note) {
    noteDraftRef.current = note;
    field.onChange(note);
  }

  return (
    <>
      {fields.length > 0 && (
        <MultiChipField
          label={t('moderation.reasonSheet.fieldsLabel')}
          options={fields.map(value => ({ value, label: t(`profile.fields.${value}`) }))}
          maxCount={fields.length}
          value={rejectedFields}
          onChange={setRejectedFields}
        />
      )}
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
          pendingReason={decideItem.isPending ? decideItem.variables.reason : null}
          onSelect={submitReason}
        />
      </Field>
    </>
  );
}
