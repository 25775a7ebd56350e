import { ApiError } from '../../http/ApiError.js';
import { queueGuardianNumber } from '../reports/guardianNumbers.js';
import { hasSentMessage, insertMessage } from './queries.js';

// An app that does not know the type shows the body as the sender's own words.
const BODY_FORMATTERS = {
  en: {
    guardian_added: relative => `From here on, ${relative} can read this chat.`,
    guardian_removed: relative => `From here on, ${relative} can no longer read this chat.`,
    guardian_contact: (relative, phoneNumber) =>
      `You can call ${relative} on ${phoneNumber}. Wiama has not checked this number.`,
  },
  fr: {
    guardian_added: relative => `À partir d’ici, ${relative} peut lire cette discussion.`,
    guardian_removed: relative => `Désormais, ${relative} ne peut plus lire cette discussion.`,
    guardian_contact: (relative, phoneNumber) =>
      `Vous pouvez appeler ${relative} au ${phoneNumber}. Wiama n’a pas vérifié ce numéro.`,
  },
};

const RELATIVE_LABELS = {
  father: { en: 'my father', fr: 'mon père' },
  mother: { en: 'my mother', fr: 'ma mère' },
  brother: { en: 'my brother', fr: 'mon frère' },
  sister: { en: 'my sister', fr: 'ma sœur' },
  uncle: { en: 'my uncle', fr: 'mon oncle' },
  imam: { en: 'my imam', fr: 'mon imam' },
  other: { en: 'my wali', fr: 'mon wali' },
};

function findOtherMember(client, { matchId, senderId }) {
  return client.queryRow(
    `SELECT users.locale
     FROM match_sides side
     JOIN users ON users.id = side.other_user_id
     WHERE side.match_id = $1 AND side.user_id = $2`,
    [matchId, senderId],
  );
}

function findGuardianContact(client, memberId) {
  return client.queryRow(
    `SELECT relationship, phone_number FROM guardians
     WHERE member_id = $1 AND phone_number IS NOT NULL`,
    [memberId],
  );
}

/** As insertMessage, with a body made from `values.guardian` in the other member's language. */
export async function insertGuardianMessage(transaction, values) {
  const otherMember = await findOtherMember(transaction, values);
  if (!otherMember) {
    return null;
  }
  const { locale } = otherMember;
  const { relationship, phoneNumber } = values.guardian;
  const formatBody = BODY_FORMATTERS[locale][values.type];
  const body = formatBody(RELATIVE_LABELS[relationship][locale], phoneNumber);
  return insertMessage(transaction, { ...values, body, labels: [] });
}

/** As insertMessage, for the saved relationship and number of the sender, who is locked. */
export async function insertContactCard(context, transaction, values) {
  // The number may have been cleared since a first attempt whose ack was lost.
  if (await hasSentMessage(transaction, values)) {
    return null;
  }
  const guardian = await findGuardianContact(transaction, values.senderId);
  if (!guardian) {
    throw new ApiError('guardian_required', 'type guardian_contact needs a saved phoneNumber');
  }
  const message = await insertGuardianMessage(transaction, { ...values, guardian });
  if (message) {
    await queueGuardianNumber(context, transaction, message);
  }
  return message;
}
