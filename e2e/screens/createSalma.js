import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import { createWoman } from '../../server/test/support/factories.js';

export const SALMA_TEXTS = {
  en: {
    profession: 'Pharmacist',
    bio: 'Close to my family, happiest in the mountains. I hope to build a calm and generous home.',
  },
  fr: {
    profession: 'Pharmacienne',
    bio: 'Proche de ma famille, heureuse à la montagne. J’espère fonder un foyer calme et généreux.',
  },
};

export const SALMA_PROMPTS = {
  en: [
    {
      promptId: 'friday_at_home',
      answer: 'Jumu’ah, then a long lunch where there is always one more chair than we planned.',
    },
    {
      promptId: 'when_we_disagree',
      answer: 'Go for a walk, come back with mint tea, and listen first.',
    },
  ],
  fr: [
    {
      promptId: 'friday_at_home',
      answer: 'La joumou’a, puis un long déjeuner où il manque toujours une chaise.',
    },
    {
      promptId: 'when_we_disagree',
      answer: 'Je fais un tour, je reviens avec du thé et j’écoute d’abord.',
    },
  ],
};

export const SALMA_ANSWERS = {
  marriagePlans: {
    children: 'yes',
    location: 'stay',
    household: 'own_home',
    work: 'either',
    wedding: 'small',
  },
  tradition: 'sunni',
  headCovering: 'hijab',
  smoking: 'never',
  childrenStatus: 'none',
  heightCm: 166,
};

/** Creates the member whom most scenes show. Each of `photos` overrides one portrait's columns. */
export async function createSalma(server, locale, { profile, photos = [{}, {}, {}] } = {}) {
  const portraits = await createPortraitPhotos('salma-gharbi', 'female', photos.length);
  return createWoman(server, {
    profile: {
      ...SALMA_TEXTS[locale],
      priorities: ['family', 'faith', 'learning'],
      languages: ['fr', 'ar', 'kab'],
      origins: ['DZ', 'FR'],
      diet: 'mostly_halal',
      ...profile,
    },
    photos: photos.map((photo, index) => ({ ...portraits[index], ...photo })),
  });
}
