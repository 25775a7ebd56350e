function appendAnswers(values) {
  const paragraphs = [values.bio, ...values.prompts.map(prompt => prompt.answer)];
  return { ...values, bio: paragraphs.filter(Boolean).join('\n\n') };
}

/**
 * Returns the queue `item` with its prompts' answers after each bio. The 1.0.0 app draws no prompts,
 * so its moderator would otherwise approve them unread.
 */
export function addPromptsToBio(item) {
  if (item.queue === 'profiles') {
    const approved = item.approved && appendAnswers(item.approved);
    return { ...item, approved, submitted: appendAnswers(item.submitted) };
  }
  if (item.queue === 'reports') {
    const profile = appendAnswers(item.snapshot.profile);
    return { ...item, snapshot: { ...item.snapshot, profile } };
  }
  return item;
}
