import { createPhraseFinder } from './createPhraseFinder.js';
import { normalizeText } from './normalizeText.js';
import { readTerms } from './readTerms.js';
import { splitIntoTokens } from './splitIntoTokens.js';

// Members use these as a full stop: "thank you 😊 stupid autocorrect".
const CLAUSE_BREAK_PATTERN = /[\n\p{Extended_Pictographic}]+/gu;

const LANGUAGES = ['french', 'english', 'arabic'].map(readTerms);
const RULES = LANGUAGES.flatMap(({ offensive, money }) => [
  ...offensive.map(rule => ({ ...rule, label: 'blocklisted_term' })),
  ...money.map(rule => ({ ...rule, label: 'money_request' })),
]);
// Members mix languages, so these two lists apply to the rules of all of them.
const FILLERS = LANGUAGES.flatMap(language => language.fillers);
const EXCEPTIONS = LANGUAGES.flatMap(language => language.exceptions);

const findPhrases = createPhraseFinder([
  ...RULES.flatMap(({ phrases, followedBy = [] }) => [phrases, followedBy]),
  FILLERS,
  EXCEPTIONS,
]);

function listTokenIndexes({ start, end }) {
  return Array.from({ length: end - start }, (_value, offset) => start + offset);
}

function removeExceptedMatches(matches) {
  const exceptedIndexes = new Set(
    matches.filter(match => match.list === EXCEPTIONS).flatMap(listTokenIndexes),
  );
  return matches.filter(
    match => !listTokenIndexes(match).some(index => exceptedIndexes.has(index)),
  );
}

function fillsClause({ start, end }, tokens) {
  return [tokens[start - 1], tokens[end]].every(token => !token || /^\p{P}$/u.test(token));
}

/** `matches` are ordered by `end`, so a phrase precedes the fillers and words that follow it. */
function isRuleMet({ phrases, followedBy, isWholeClause }, matches, tokens) {
  if (!followedBy) {
    return matches.some(
      match => match.list === phrases && (!isWholeClause || fillsClause(match, tokens)),
    );
  }
  const nextIndexes = new Set();
  for (const { list, start, end } of matches) {
    if (list === phrases || (list === FILLERS && nextIndexes.has(start))) {
      nextIndexes.add(end);
    }
  }
  return matches.some(({ list, start }) => list === followedBy && nextIndexes.has(start));
}

/** Returns `blocklisted_term` or `money_request` for each rule that `text` meets. */
export function findTermLabels(text) {
  const tokens = splitIntoTokens(normalizeText(text.replace(CLAUSE_BREAK_PATTERN, '.')));
  const matches = removeExceptedMatches(findPhrases(tokens));
  const matchedLists = new Set(matches.map(match => match.list));
  return RULES.filter(rule => matchedLists.has(rule.phrases))
    .filter(rule => isRuleMet(rule, matches, tokens))
    .map(rule => rule.label);
}
