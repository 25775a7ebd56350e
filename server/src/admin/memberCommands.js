// Each command resolves to the text that the operator reads.
import { PURGE_DELAY_DAYS } from '@wiama/common/limits.js';
import { deleteAccount } from '../features/settings/deletionService.js';
import { grantPremium } from '../features/subscription/service.js';
import { getMember, getUndeletedMember } from './getMember.js';

export async function describeMember({ database }, identifier) {
  return JSON.stringify(await getMember(database, identifier), null, 2);
}

export async function grantMemberPremium(context, identifier, days) {
  if (!/^\d+$/.test(days)) {
    throw new Error(`<days> must be an integer, such as 30, received ${days}`);
  }
  const { supportId, userId } = await getUndeletedMember(context.database, identifier);
  const premiumUntil = await grantPremium(context, userId, Number(days));
  return `Account ${supportId} has Premium until ${premiumUntil.toISOString()}`;
}

export async function deleteMemberAccount(context, identifier) {
  const { supportId, userId } = await getUndeletedMember(context.database, identifier);
  await deleteAccount(context, userId);
  return `Account ${supportId} is deleted. Its data is purged in ${PURGE_DELAY_DAYS} days`;
}
