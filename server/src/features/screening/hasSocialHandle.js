const NETWORK_SOURCE =
  '(?:insta|instagram|ig|snap|snapchat|telegram|whatsapp|whatsap|watsap|tiktok|facebook|fb|discord|skype|viber|kik|twitter|messenger|wechat)';
const ARABIC_NETWORK_SOURCE =
  '(?:انستا|انستغرام|انستقرام|سناب|واتس|تلغرام|تليجرام|تيليجرام|فيسبوك)';
const CONTACT_VERB_SOURCE =
  '(?:add|follow|dm|text|message|find|contact|reach|call|cherche|retrouve|appelle|ajoute|ajoutez|suis|suivez|ecris|ecrivez|contacte|contactez|rejoins)';

const HANDLE_PATTERNS = [
  // "@salma.b"
  /(?<![\p{L}\d])@[a-z][\w.]{2,}/u,
  // "insta: salma"
  new RegExp(`\\b${NETWORK_SOURCE} ?[:=] ?\\w{3,}`),
  // "snap salma_69"
  new RegExp(`\\b${NETWORK_SOURCE} [a-z]+(?:[._][a-z]|[._]?\\d)`),
  // "mon snap c'est salma"
  new RegExp(
    `\\b(?:mon|my) (?:compte |pseudo )?${NETWORK_SOURCE},? (?:handle |id |name |username )?(?:c'?est|is)\\b`,
  ),
  // "add me on telegram"
  new RegExp(`\\b${CONTACT_VERB_SOURCE}[ -](?:me|moi) (?:on|sur) ${NETWORK_SOURCE}\\b`),
  // A network's name in Arabic script, then a word in Latin script.
  new RegExp(`${ARABIC_NETWORK_SOURCE}\\p{L}{0,2} ?:? ?[a-z]\\w{2,}`, 'u'),
];

export function hasSocialHandle(normalizedText) {
  return HANDLE_PATTERNS.some(pattern => pattern.test(normalizedText));
}
