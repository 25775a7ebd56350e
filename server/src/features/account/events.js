import { computeChecksum } from '@wiama/common/checksums.js';
import { createEnumSchema } from '@wiama/common/schemas/fields.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { object } from 'yup';
import { listSharedChats } from '../guardian/sharedChats.js';
import { getMatchListChecksum } from '../matches/service.js';
import { findUser } from '../users/queries.js';
import { getAccount } from './service.js';

async function getAccountChecksum(context, userId) {
  return computeChecksum(await getAccount(context, userId));
}

async function getSharedChatsChecksum(context, userId) {
  const { chats } = await listSharedChats(context, await findUser(context.database, userId));
  return computeChecksum(chats);
}

const CHECKSUM_GETTER_BY_RESOURCE = {
  account: getAccountChecksum,
  matches: getMatchListChecksum,
  sharedChats: getSharedChatsChecksum,
};

/** Lets the app check its copy of a resource without downloading it again. */
export const checksumEventHandler = {
  eventName: SOCKET_EVENTS.checksumGet,
  schema: object({
    resource: createEnumSchema(Object.keys(CHECKSUM_GETTER_BY_RESOURCE)).required('required'),
  }),
  handleEvent: async (context, userId, { resource }) => ({
    checksum: await CHECKSUM_GETTER_BY_RESOURCE[resource](context, userId),
  }),
};
