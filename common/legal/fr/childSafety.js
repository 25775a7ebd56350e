import { MIN_AGE } from '../../limits.js';

export const CHILD_SAFETY_SECTIONS = {
  childSafetyStandard: {
    heading: 'Protégez les enfants',
    text: `Wiama est réservé aux adultes et refuse toute inscription avant ${MIN_AGE}\u00A0ans. Nous interdisons toute forme d’exploitation et d’abus sexuels sur des enfants, notamment\u00A0:`,
    items: [
      'Les images ou descriptions à caractère sexuel d’un mineur, réelles ou non, et les liens qui y mènent.',
      'La sollicitation d’un mineur, le chantage sexuel et la traite.',
      'Le fait de rechercher ou d’arranger un mariage avec une personne mineure, ou de lui créer un profil.',
    ],
  },
  childSafetyReporting: {
    heading: 'Si vous craignez pour un enfant',
    text: 'En cas de danger, appelez d’abord les secours. Signalez ensuite le profil, la photo ou le message, avec le motif « Mineur ou enfant en danger ». La personne n’en est pas informée. Vous pouvez aussi nous écrire, même sans compte. Ne copiez jamais une image d’abus et ne nous l’envoyez pas.',
  },
  childSafetyResponse: {
    heading: 'Ce que nous faisons alors',
    text: 'Ces signalements passent avant tous les autres. Nous suspendons le compte d’un mineur, comme celui de quiconque met un enfant en danger. Nous retirons tout contenu pédocriminel dès que nous en avons connaissance, le signalons aux autorités et conservons les preuves exigées par la loi.',
  },
};

export const CHILD_SAFETY = {
  title: 'Protection des mineurs',
  summary: {
    title: 'Réservé aux adultes',
    message: 'Ces règles font partie de la charte des membres.',
  },
  sections: CHILD_SAFETY_SECTIONS,
};
