/** The Ionicon of each value, for the profile fields that are chosen with chips. */
export const OPTION_ICON_NAMES = {
  prayer: {
    five_daily: 'time-outline',
    most_days: 'calendar-outline',
    sometimes: 'partly-sunny-outline',
    not_yet: 'footsteps-outline',
  },
  diet: {
    always_halal: 'ribbon-outline',
    mostly_halal: 'basket-outline',
    no_restriction: 'restaurant-outline',
  },
  priorities: {
    faith: 'moon-outline',
    family: 'home-outline',
    children: 'happy-outline',
    career: 'briefcase-outline',
    learning: 'book-outline',
    community: 'people-outline',
    travel: 'airplane-outline',
    health: 'fitness-outline',
    financial_stability: 'wallet-outline',
    simple_living: 'leaf-outline',
  },
  education: {
    secondary: 'pencil-outline',
    bachelor: 'library-outline',
    master: 'school-outline',
    doctorate: 'flask-outline',
    other: 'construct-outline',
  },
  familyStatus: {
    never_married: 'person-outline',
    divorced: 'trail-sign-outline',
    widowed: 'rose-outline',
    with_children: 'people-outline',
  },
};

export const MARRIAGE_PLAN_ICON_NAMES = {
  children: 'happy-outline',
  location: 'airplane-outline',
  household: 'home-outline',
  work: 'briefcase-outline',
  finances: 'wallet-outline',
  wedding: 'sparkles-outline',
};

export const EXCLUSION_FILTER_ICON_NAMES = {
  ...MARRIAGE_PLAN_ICON_NAMES,
  smoking: 'logo-no-smoking',
};
