/** The two opposite answers of each question, then the one that agrees with both. */
export const MARRIAGE_PLAN_ANSWERS = {
  children: ['yes', 'no', 'either'],
  location: ['stay', 'abroad', 'either'],
  household: ['own_home', 'with_family', 'either'],
  work: ['both_work', 'one_at_home', 'either'],
  finances: ['husband_provides', 'shared', 'either'],
  wedding: ['small', 'large', 'either'],
};

export const MARRIAGE_PLAN_QUESTIONS = Object.keys(MARRIAGE_PLAN_ANSWERS);

/** What a member can make a deal-breaker. */
export const EXCLUSION_FILTERS = [...MARRIAGE_PLAN_QUESTIONS, 'smoking'];

/** Returns the questions that `plans` answers. An answer from a newer server is ignored. */
export function listAnsweredQuestions(plans) {
  return MARRIAGE_PLAN_QUESTIONS.filter(question =>
    MARRIAGE_PLAN_ANSWERS[question].includes(plans[question]),
  );
}

/** Splits the questions that both members answered, in the order of MARRIAGE_PLAN_QUESTIONS. */
export function compareMarriagePlans(firstPlans, secondPlans) {
  const secondQuestions = listAnsweredQuestions(secondPlans);
  const sharedQuestions = listAnsweredQuestions(firstPlans).filter(question =>
    secondQuestions.includes(question),
  );

  function isAgreed(question) {
    const answers = [firstPlans[question], secondPlans[question]];
    return answers[0] === answers[1] || answers.includes('either');
  }

  return {
    agreedQuestions: sharedQuestions.filter(isAgreed),
    questionsToDiscuss: sharedQuestions.filter(question => !isAgreed(question)),
  };
}
