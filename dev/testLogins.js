/** The seeded accounts. Each signs in with the identity token `dev:<subject>`. */
export const TEST_LOGINS = [
  {
    subject: 'yusuf',
    name: 'Yusuf',
    description: { en: 'Free member, sees Salma', fr: 'Membre gratuit, voit Salma' },
  },
  {
    subject: 'salma',
    name: 'Salma',
    description: { en: 'Free member, sees Yusuf', fr: 'Membre gratuite, voit Yusuf' },
  },
  {
    subject: 'premium',
    name: 'Maryam',
    description: { en: 'Premium member', fr: 'Membre Premium' },
  },
  {
    subject: 'guardian',
    name: 'Ahmed',
    description: { en: 'Wali, reads a chat of Maryam’s', fr: 'Wali, lit une discussion de Maryam' },
  },
  {
    subject: 'moderator',
    name: 'Khadija',
    description: { en: 'Moderator', fr: 'Modératrice' },
  },
  {
    subject: 'new',
    name: 'Nadia',
    description: { en: 'New member, starts onboarding', fr: 'Nouveau compte, profil à créer' },
  },
];
