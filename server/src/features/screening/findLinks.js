import { cleanText, foldText } from '@wiama/common/text.js';
import { find as findCandidates } from 'linkifyjs';
import { readTerms } from './readTerms.js';

const TERMS = Object.fromEntries(
  Object.entries(readTerms('links')).map(([name, words]) => [name, new Set(words.map(foldText))]),
);

const DISGUISES = [
  [/ ?[([{] ?(?:\.|dot|point) ?[)\]}] ?/gi, '.'],
  // "point" is an everyday word in both languages: "at some point UK", "un point net".
  [/ (?:point|dot|\.) (?=(?:com|org|fr)(?![\p{L}'’-]))| \.(?=(?:com|org|fr)(?!\p{L}))/giu, '.'],
  [/ (?:dot|\.) (?=(?:net|co|uk|io|info)(?![\p{L}'’-]))| dot (?=(?:be|ca|me)$)/gu, '.'],
  [/ ?[([{] ?(?:at|@|arobase) ?[)\]}] ?| (?:arobase|@) (?=[\w-]{1,63}\.[a-z])/gi, '@'],
  // Only http and https are opened, so an address under another scheme counts as a bare domain.
  [/\b(?!https?:)[a-z]{2,10}:\/\//gi, ' '],
];
// linkify takes quadratic time on text such as "a.a.a.", so it reads only the head of a word.
const WORD_PATTERN = /(?<head>[\p{L}\d][\p{L}!-~]{0,79})(?<tail>[\p{L}!-~]*)/gu;
// Every address has a dot before its ending, or a scheme.
const ADDRESS_SEPARATOR_PATTERN = /\.\S|:\/\//;
const EXPLICIT_LINK_PATTERN = /^(?:https?:\/\/|www\.)/i;
// "étudiant.es" and "heureux.se"
const INCLUSIVE_SUFFIX_PATTERN = /[^aeo]\.(?:es|se|ne)$/i;
const CONTEXT_LENGTH = 20;

/** Tells a domain from two sentences with no space after the full stop, such as "Salut.Ca va". */
function isBareDomain(value, { textBefore, textAfter, hasLinkCue }) {
  const [host, path] = value.split('/');
  const [ending, name] = host.split(':')[0].split('.').reverse();
  if (!name || TERMS.namesThatAreNoLinks.has(foldText(host))) {
    return false;
  }
  if (TERMS.unambiguousEndings.has(foldText(ending))) {
    return true;
  }
  if (TERMS.sentenceEndings.has(foldText(name)) || INCLUSIVE_SUFFIX_PATTERN.test(host)) {
    return false;
  }
  if (path) {
    return true;
  }
  const startsSentence = /^\p{Lu}\p{Ll}/u.test(ending);
  if (startsSentence || name.length < 2 || !/\p{L}/u.test(name)) {
    return false;
  }
  const previousWord = foldText(textBefore).trim().split(' ').at(-1);
  const isIntroduced = TERMS.prepositions.has(previousWord) || previousWord.endsWith(':');
  const continuesSentence = /^[ '’-]\p{L}/u.test(textAfter);
  return (
    hasLinkCue ||
    (TERMS.wordLikeEndings.has(foldText(ending)) && (isIntroduced || !continuesSentence))
  );
}

function findLinksInWord({ groups: { head, tail }, index, input }, hasLinkCue) {
  const candidates = ADDRESS_SEPARATOR_PATTERN.test(head) ? findCandidates(head) : [];
  return candidates.flatMap(({ type, value, start, end }) => {
    if (type === 'email' || /^mailto:/i.test(value)) {
      const address = value.replace(/^mailto:|\?.*/gi, '');
      return { type: 'email', text: address, url: `mailto:${address}` };
    }
    const isCut = tail !== '' && value.includes('/');
    const text = isCut ? (head.slice(start) + tail).replace(/[.,;:!?)]$/, '') : value;
    const isLink =
      EXPLICIT_LINK_PATTERN.test(text) ||
      isBareDomain(text, {
        textBefore: input.substring(index + start - CONTEXT_LENGTH, index + start),
        textAfter: input.substring(index + end, index + end + CONTEXT_LENGTH),
        hasLinkCue,
      });
    const [, scheme = 'https', address] = /^(?:(https?):\/\/)?(.*)/i.exec(text);
    return isLink ? { type: 'link', text, url: `${scheme.toLowerCase()}://${address}` } : [];
  });
}

/** Returns `{type, text, url}` for each web or email address in `text`, whose case is kept. */
export function findLinks(text) {
  let plainText = cleanText(text).normalize('NFKC');
  for (const [pattern, replacement] of DISGUISES) {
    plainText = plainText.replace(pattern, replacement);
  }
  if (!ADDRESS_SEPARATOR_PATTERN.test(plainText)) {
    return [];
  }
  const hasLinkCue = foldText(plainText)
    .split(/[\s,:]/)
    .some(word => TERMS.linkCues.has(word));
  return [...plainText.matchAll(WORD_PATTERN)].flatMap(word => findLinksInWord(word, hasLinkCue));
}
