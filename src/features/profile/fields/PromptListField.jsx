import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Field } from '../../../components/fields/Field.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { SPACING } from '../../../constants/theme.js';
import { PromptCard } from './PromptCard.jsx';
import { PromptSheet } from './PromptSheet.jsx';
import { PROMPT_IDS } from '@wiama/common/enums.js';

/**
 * Edits the form's `prompts`, up to `maxCount`. With none, it offers one that can stay unanswered.
 * Other props are those of Field.
 */
export function PromptListField({ value, maxCount, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ name: 'prompts' });
  const [offeredPromptId, setOfferedPromptId] = useState(PROMPT_IDS[0]);
  // `{name, index}`. An index past the last prompt adds one.
  const [sheet, setSheet] = useState(null);
  const prompts = value.length > 0 ? value : [{ promptId: offeredPromptId, answer: '' }];
  const closeSheet = () => setSheet(null);
  const omitPrompt = index => prompts.filter((_prompt, otherIndex) => otherIndex !== index);

  function updatePrompts(nextPrompts) {
    const isUnanswered = nextPrompts.length === 1 && nextPrompts[0].answer === '';
    if (isUnanswered) {
      setOfferedPromptId(nextPrompts[0].promptId);
    }
    onChange(isUnanswered ? [] : nextPrompts);
  }

  function updatePrompt(index, changes) {
    const prompt = { answer: '', ...prompts[index], ...changes };
    updatePrompts([...prompts.slice(0, index), prompt, ...prompts.slice(index + 1)]);
  }

  function selectPromptId(promptId) {
    updatePrompt(sheet.index, { promptId });
    closeSheet();
  }

  function removePrompt(index) {
    updatePrompts(omitPrompt(index));
    closeSheet();
  }

  function renderCard(prompt, index) {
    const error = errors.prompts?.[index];
    const requestRemoval = () =>
      prompt.answer === '' ? removePrompt(index) : setSheet({ name: 'removal', index });
    return (
      <PromptCard
        key={prompt.promptId}
        prompt={prompt}
        errorCode={(error?.answer ?? error?.promptId)?.message}
        onChangeAnswer={answer => updatePrompt(index, { answer })}
        onChangePrompt={() => setSheet({ name: 'picker', index })}
        onMoveFirst={index > 0 ? () => updatePrompts([prompt, ...omitPrompt(index)]) : null}
        onRemove={value.length > 0 ? requestRemoval : null}
      />
    );
  }

  return (
    <Field {...fieldProps}>
      <View style={styles.cards}>
        {prompts.map(renderCard)}
        {value.length > 0 && value.length < maxCount && (
          <Button
            variant="secondary"
            iconName="add"
            label={t('profile.prompts.add')}
            onPress={() => setSheet({ name: 'picker', index: value.length })}
          />
        )}
      </View>
      {sheet?.name === 'picker' && (
        <PromptSheet
          usedPromptIds={prompts.map(prompt => prompt.promptId)}
          onSelect={selectPromptId}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'removal' && (
        <ConfirmSheet
          title={t('profile.prompts.removal.title')}
          message={t('profile.prompts.removal.message')}
          confirmLabel={t('profile.prompts.removal.confirm')}
          isDestructive
          onConfirm={() => removePrompt(sheet.index)}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
});
