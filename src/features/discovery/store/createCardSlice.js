function omitCard(returnedCards, userId) {
  return returnedCards.filter(card => card.profile.userId !== userId);
}

function omitSwipe(lastSwipe, userId) {
  return lastSwipe?.profile.userId === userId ? null : lastSwipe;
}

/** The part of the swipe store that says which profiles are shown, and in which order. */
export function createCardSlice(set) {
  return {
    // Lists filter by it, so a page that was computed before a swipe cannot restore that profile.
    swipedUserIds: new Set(),
    // The members whose match the socket has reported.
    matchedUserIds: new Set(),
    // The `{profile, action, isUnconfirmed}` of each card that Undo or a failure has brought back.
    returnedCards: [],
    // The card that the member is reading. It stays on top whatever else enters the stack.
    topUserId: null,
    // The swipe that Undo reverts.
    lastSwipe: null,

    setTopUserId: topUserId => set({ topUserId }),
    setLastSwipe: lastSwipe => set({ lastSwipe }),
    clearReturnedCards: () => set({ returnedCards: [] }),

    markSwiped(userId) {
      set(({ swipedUserIds }) => ({ swipedUserIds: new Set(swipedUserIds).add(userId) }));
    },
    markMatched(userId) {
      set(({ matchedUserIds, returnedCards }) => ({
        matchedUserIds: new Set(matchedUserIds).add(userId),
        returnedCards: omitCard(returnedCards, userId),
      }));
    },
    unmarkSwiped(userId) {
      set(({ swipedUserIds }) => ({
        swipedUserIds: new Set([...swipedUserIds].filter(id => id !== userId)),
      }));
    },

    /** Brings the card of a swipe back, on top if `isOnTop`, or else under the top card. */
    returnCard({ profile, action }, { isOnTop, isUnconfirmed }) {
      const { userId } = profile;
      set(({ returnedCards, topUserId, lastSwipe }) => ({
        returnedCards: [{ profile, action, isUnconfirmed }, ...omitCard(returnedCards, userId)],
        topUserId: isOnTop ? userId : topUserId,
        lastSwipe: omitSwipe(lastSwipe, userId),
      }));
    },
    removeReturnedCard(userId) {
      set(({ returnedCards }) => ({ returnedCards: omitCard(returnedCards, userId) }));
    },
    /** Removes the returned card of `userId`, and prevents Undo from returning it. */
    discardCard(userId) {
      set(({ returnedCards, lastSwipe }) => ({
        returnedCards: omitCard(returnedCards, userId),
        lastSwipe: omitSwipe(lastSwipe, userId),
      }));
    },
  };
}

export function findReturnedCard({ returnedCards }, userId) {
  return returnedCards.find(card => card.profile.userId === userId);
}

/** Returns the profiles of the card stack, from the top, given those that Discover has loaded. */
export function listStackProfiles({ returnedCards, swipedUserIds, topUserId }, loadedProfiles) {
  const profiles = [
    ...returnedCards.map(card => card.profile),
    ...loadedProfiles.filter(profile => !swipedUserIds.has(profile.userId)),
  ];
  const orderedProfiles = [...profiles.filter(({ userId }) => userId === topUserId), ...profiles];
  // A Map keeps the first index of each member. One whose score changes can also be on two pages.
  return [...new Map(orderedProfiles.map(profile => [profile.userId, profile])).values()];
}
