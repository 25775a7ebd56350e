/** Returns `{promptId?, answer}` for the first prompt of `profile`, or else its bio, or else null. */
export function findQuotation({ prompts, bio }) {
  if (prompts.length > 0) {
    return prompts[0];
  }
  return bio === '' ? null : { answer: bio.replace(/\s*\n\s*/g, ' ') };
}
