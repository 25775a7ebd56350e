import { normalizeText } from './normalizeText.js';
import { splitIntoTokens } from './splitIntoTokens.js';

const LETTERS_BY_SYMBOL = { '@': 'a', 4: 'a', 3: 'e', 1: 'i', '!': 'i', 0: 'o', $: 's', 5: 's' };
// Arabic attaches "and" and "the" to the next word.
const ARABIC_PREFIX_PATTERNS = [/^و/, /^و?ال/];
const LATIN_WORD_PATTERN = /^[a-z]+$/;
const STRETCHED_WORD_PATTERN = /(\p{L})\1\1/u;

function removeRepeatedLetters(word) {
  return word.replace(/(.)\1+/g, '$1');
}

function decodeSymbols(token) {
  return token.replace(/[@431!0$5]/g, symbol => LETTERS_BY_SYMBOL[symbol]);
}

function matchesMask(word, mask) {
  return (
    word.length === mask.length &&
    Array.from(mask).every((character, index) => character === '*' || character === word[index])
  );
}

/** Returns a function that lists the words of `vocabulary` that a token can stand for. */
function createSpellingLookup(vocabulary) {
  const wordsByInitial = new Map();
  for (const word of vocabulary) {
    const entry = { word, shortSpelling: removeRepeatedLetters(word) };
    wordsByInitial.set(word[0], [...(wordsByInitial.get(word[0]) ?? []), entry]);
  }

  function listWords(token, isMatch) {
    return (wordsByInitial.get(token[0]) ?? []).filter(isMatch).map(entry => entry.word);
  }

  return function listSpellings(token) {
    if (LATIN_WORD_PATTERN.test(token) && !STRETCHED_WORD_PATTERN.test(token)) {
      return vocabulary.has(token) ? [token] : [];
    }
    const decodedToken = /\p{L}/u.test(token) ? decodeSymbols(token) : token;
    if (token.includes('*')) {
      return listWords(decodedToken, entry => matchesMask(entry.word, decodedToken));
    }
    if (STRETCHED_WORD_PATTERN.test(decodedToken)) {
      const shortSpelling = removeRepeatedLetters(decodedToken);
      return listWords(decodedToken, entry => entry.shortSpelling === shortSpelling);
    }
    const stems = ARABIC_PREFIX_PATTERNS.map(pattern => token.replace(pattern, ''));
    return [...new Set([token, decodedToken, ...stems])].filter(word => vocabulary.has(word));
  };
}

// Members often drop apostrophes: "tes", "youre".
function listTokenSequences(phrase) {
  const text = normalizeText(phrase);
  return [...new Set([text, text.replaceAll("'", '')])].map(splitIntoTokens);
}

function createNode() {
  return { children: new Map(), lists: new Set() };
}

/** Returns the `partialMatches` that one of `words` continues, each at its next node. */
function extendMatches(partialMatches, words) {
  const extendedMatches = [];
  for (const { node, start } of partialMatches) {
    for (const word of words) {
      if (node.children.has(word)) {
        extendedMatches.push({ node: node.children.get(word), start });
      }
    }
  }
  return extendedMatches;
}

/**
 * Indexes `phraseLists`, arrays of phrases, in a trie of words. The returned function takes tokens,
 * and returns a `{list, start, end}` for each occurrence of a phrase of `list`. `end` is exclusive.
 */
export function createPhraseFinder(phraseLists) {
  const root = createNode();
  const vocabulary = new Set();
  for (const list of phraseLists) {
    for (const words of list.flatMap(listTokenSequences)) {
      let node = root;
      for (const word of words) {
        vocabulary.add(word);
        node.children.set(word, node.children.get(word) ?? createNode());
        node = node.children.get(word);
      }
      node.lists.add(list);
    }
  }
  const listSpellings = createSpellingLookup(vocabulary);

  return function findPhrases(tokens) {
    const matches = [];
    let partialMatches = [];
    for (const [index, token] of tokens.entries()) {
      partialMatches.push({ node: root, start: index });
      partialMatches = extendMatches(partialMatches, listSpellings(token));
      for (const { node, start } of partialMatches) {
        node.lists.forEach(list => matches.push({ list, start, end: index + 1 }));
      }
    }
    return matches;
  };
}
