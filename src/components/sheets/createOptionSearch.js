import { createSearchKey, foldText, listSuffixKeys } from '@wiama/common/text.js';

// From the best kind of match to the worst.
const MATCHERS = [
  ({ nameKeys }, queryKey) => nameKeys.includes(queryKey),
  ({ nameKeys: [labelKey] }, queryKey) => labelKey.startsWith(queryKey),
  ({ nameKeys }, queryKey) => nameKeys.some(key => key.startsWith(queryKey)),
  ({ suffixKeys }, queryKey) => suffixKeys.some(key => key.startsWith(queryKey)),
  ({ foldedLabel }, queryKey) => foldedLabel.includes(queryKey),
];

function createEntry(option) {
  const keysByName = [option.label, ...(option.aliases ?? [])].map(listSuffixKeys);
  return {
    option,
    nameKeys: keysByName.map(([nameKey]) => nameKey),
    suffixKeys: keysByName.flat(),
    foldedLabel: foldText(option.label),
  };
}

/** Returns a function that lists the `options` whose `label` or `aliases` match a query, best first. */
export function createOptionSearch(options) {
  let entries;
  return function searchOptions(query) {
    const queryKey = createSearchKey(query);
    if (queryKey === '') {
      return options;
    }
    // Folding a thousand names is deferred, so that it does not delay the sheet's opening.
    entries ??= options.map(createEntry);
    const matches = MATCHERS.flatMap(isMatch => entries.filter(entry => isMatch(entry, queryKey)));
    return [...new Set(matches)].map(entry => entry.option);
  };
}
