/** Returns `{promptId?, answer}` for the first prompt of `profile`, or else its bio, or else null. */
export function findQuotation({ prompts, bio }) {
  if (prompts.length > 0) {
    return prompts[0];
  }
  // The line breaks stay, because MemberText gives each paragraph its own direction.
  return bio === '' ? null : { answer: bio.replace(/\n+/g, '\n') };
}

/** Returns the key of the title above `quotation`, or above the priorities if it is null. */
export function getQuotationTitleKey(quotation) {
  if (!quotation) {
    return 'discovery.sections.priorities';
  }
  return quotation.promptId ? `profile.fields.prompts.${quotation.promptId}` : 'discovery.card.bio';
}
