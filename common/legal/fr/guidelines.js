import { CHILD_SAFETY_SECTIONS } from './childSafety.js';

export const GUIDELINES = {
  title: 'Charte des membres',
  summary: {
    title: 'Sincérité et respect',
    message: 'Traitez chaque membre comme vous aimeriez que l’on traite vos proches.',
  },
  sections: {
    honesty: {
      heading: 'Soyez vous-même',
      text: 'Indiquez votre vrai prénom et votre âge, avec des photos récentes où personne d’autre ne figure. Soyez honnête sur votre situation familiale et vos intentions.',
    },
    respect: {
      heading: 'Faites preuve de respect',
      text: 'Ni insultes, ni menaces, ni haine, ni nudité, ni contenu sexuel. Ne jugez pas la pratique des autres. Acceptez un refus, et acceptez le silence.',
    },
    discretion: {
      heading: 'Faites preuve de discrétion',
      text: 'Ne copiez et ne partagez jamais les photos, les messages ou l’identité d’un membre, et ne révélez pas sa présence ici. Pour que votre wali lise une discussion, ajoutez-le à celle-ci. Ne mettez ni numéro, ni lien, ni réseau social dans votre profil.',
    },
    money: {
      heading: 'Pas d’argent entre membres',
      text: 'Ne faites pas de publicité. Ne demandez et n’envoyez jamais d’argent, quel que soit le prétexte.',
    },
    meeting: {
      heading: 'Des rencontres en sécurité',
      text: 'Prenez votre temps. Choisissez un lieu public et associez votre wali ou une personne de confiance. En cas de danger, appelez d’abord les secours.',
    },
    reporting: {
      heading: 'Signalez',
      text: 'Vous pouvez signaler ou bloquer un membre depuis son profil ou votre discussion, et signaler un ancien match depuis les réglages. La personne n’en est pas informée. Enfreindre cette charte peut entraîner une suspension.',
    },
    ...CHILD_SAFETY_SECTIONS,
  },
};
