import isEqual from 'fast-deep-equal';

function pickValues(values, fieldNames) {
  return Object.fromEntries(fieldNames.map(name => [name, values[name]]));
}

function isUnanswered(value) {
  return !value || value.length === 0;
}

/** Returns the `values` that differ from `profile`, with the saved values that they replace. */
export function createFormDraft(values, profile) {
  const editedNames = Object.keys(values).filter(name => !isEqual(values[name], profile[name]));
  return { ...pickValues(values, editedNames), replacedValues: pickValues(profile, editedNames) };
}

/** Returns the values of `draft`, except for the fields of `profile` that were saved after it. */
export function getUnsavedValues(draft, profile) {
  const { replacedValues = {}, ...values } = draft ?? {};
  const unsavedNames = Object.keys(values).filter(
    name => isUnanswered(profile[name]) || isEqual(profile[name], replacedValues[name]),
  );
  return pickValues(values, unsavedNames);
}
