import {
  CONFLICT_RETENTION_DAYS,
  PURGE_DELAY_DAYS,
  UPHELD_REPORT_RETENTION_DAYS,
} from '../../limits.js';

export const ERASURE_SECTIONS = {
  erasure: {
    heading: 'Quand vous supprimez votre compte',
    text: `Il est masqué aussitôt, puis effacé ${PURGE_DELAY_DAYS}\u00A0jours plus tard, avec votre profil, vos photos, votre selfie, vos J’aime, vos matchs, vos discussions et les signalements vous concernant. Il disparaît de nos sauvegardes dans les 30 jours suivant votre demande. Cette action est définitive.`,
  },
  afterErasure: {
    heading: 'Ce qui reste ensuite',
    text: 'Les signalements que vous avez faits restent, sans votre nom ni vos précisions. Pour que personne ne puisse se réinscrire afin de retrouver un membre qui l’a écarté, nous gardons aussi une forme codée de votre identifiant de connexion. Elle rattache à tout nouveau compte :',
    items: [
      'Une suspension, tant qu’elle n’est pas levée.',
      'Les membres dont un blocage ou un signalement vous sépare, sans limite de durée.',
      `Les dates des signalements retenus contre vous, pendant ${UPHELD_REPORT_RETENTION_DAYS / 365}\u00A0ans.`,
      `Les personnes de la modération qui ne peuvent pas examiner votre profil, pendant ${CONFLICT_RETENTION_DAYS / 365}\u00A0ans au plus.`,
    ],
  },
};

export const ACCOUNT_DELETION = {
  title: 'Suppression du compte',
  summary: {
    title: 'Partez quand vous le souhaitez',
    message: 'Vous pouvez supprimer votre compte Wiama avec ou sans l’application.',
  },
  sections: {
    inApp: {
      heading: 'Dans l’application',
      text: 'Ouvrez Profil, puis Réglages, et choisissez « Supprimer le compte ». Pour garder une copie de vos données, exportez-les d’abord.',
    },
    withoutApp: {
      heading: 'Sans l’application',
      text: 'Demandez la suppression en nous écrivant depuis l’adresse e-mail qui vous sert à vous connecter. Ajoutez votre identifiant d’assistance si vous l’avez. Nous vérifions que le compte est bien le vôtre, puis nous le supprimons.',
    },
    otherAccounts: {
      heading: 'Premium et votre connexion',
      text: 'Supprimer votre compte ne résilie pas un abonnement : faites-le dans votre boutique d’applications. Votre compte chez votre fournisseur de connexion n’est pas supprimé non plus.',
    },
    ...ERASURE_SECTIONS,
  },
};
