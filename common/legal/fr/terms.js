import { MIN_AGE, PREMIUM_GRACE_PERIOD_HOURS } from '../../limits.js';

export const TERMS = {
  title: 'Conditions d’utilisation',
  summary: {
    title: 'Entre adultes, en vue du mariage',
    message: 'Ces conditions s’appliquent dès que vous utilisez Wiama.',
  },
  sections: {
    eligibility: {
      heading: 'Qui peut s’inscrire',
      text: `Vous devez avoir au moins ${MIN_AGE}\u00A0ans, et soit rechercher le mariage ou une relation sérieuse, soit accompagner un membre comme wali. N’ouvrez qu’un compte, pour vous-même, et répondez avec sincérité.`,
    },
    content: {
      heading: 'Vos contenus',
      text: 'Vos photos et vos textes restent les vôtres. Vous nous autorisez à les conserver, à les examiner et à les afficher, uniquement pour faire fonctionner Wiama et selon la politique de confidentialité.',
    },
    guardian: {
      heading: 'Associer un wali',
      text: 'Demandez l’accord de votre wali avant d’enregistrer ou de transmettre son numéro. Un wali lit les discussions partagées avec lui, ne peut pas y écrire et s’engage à les garder confidentielles. Chacun de vous peut y mettre fin à tout moment.',
    },
    moderation: {
      heading: 'Modération',
      text: 'Vous vous engagez à respecter la charte, y compris ses règles de protection des mineurs. La modération peut retirer un contenu, masquer un profil ou suspendre un compte, et vous en donne le motif. Pour contester une décision, écrivez-nous. Même en cas de suspension, vous pouvez exporter ou supprimer vos données.',
    },
    premium: {
      heading: 'Premium',
      text: `Wiama est gratuit, avec des limites quotidiennes. Lorsque Premium est en vente, il est facturé par votre boutique d’applications et se renouvelle jusqu’à sa résiliation dans celle-ci. Supprimer votre compte ne le résilie pas. Si la boutique tarde à confirmer un renouvellement, Premium est maintenu jusqu’à ${PREMIUM_GRACE_PERIOD_HOURS}\u00A0heures de plus. Les jours de Premium que nous offrons ne sont ni facturés ni renouvelés.`,
    },
    limits: {
      heading: 'Ce que nous ne pouvons pas garantir',
      text: 'La vérification établit qu’un selfie ressemble aux photos du profil. Ce n’est pas un contrôle d’identité ni d’antécédents, et nous ne vérifions pas l’identité d’un wali. Le score de compatibilité ne fait que comparer des réponses. Les notifications peuvent arriver en retard. Faites preuve de discernement avant d’accorder votre confiance ou de rencontrer quelqu’un.',
    },
    leaving: {
      heading: 'Partir',
      text: 'Vous pouvez à tout moment mettre votre profil en pause ou supprimer votre compte, dans les réglages.',
    },
  },
};
