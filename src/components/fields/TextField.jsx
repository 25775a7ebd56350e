import { Field } from './Field.jsx';
import { TextBox } from './TextBox.jsx';
import { cleanText, countCodePoints } from '@wiama/common/text.js';

/**
 * A labelled text input. Other props go to the TextInput.
 * @param {number} [props.counterLimit] Shows a code point counter. Longer text is never cut.
 */
export function TextField({
  label,
  hint,
  errorCode,
  counterLimit,
  value,
  onChange,
  ...inputProps
}) {
  const counter = counterLimit && `${countCodePoints(cleanText(value))}/${counterLimit}`;
  return (
    <Field label={label} detail={counter} hint={hint} errorCode={errorCode}>
      <TextBox
        label={label}
        isInvalid={Boolean(errorCode)}
        value={value}
        onChangeText={onChange}
        {...inputProps}
      />
    </Field>
  );
}
