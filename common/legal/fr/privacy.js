import {
  ENDED_MATCH_RETENTION_DAYS,
  EXPORT_RETENTION_DAYS,
  IDLE_TIMEOUT_DAYS,
  NOTIFICATION_RETENTION_DAYS,
  SESSION_IDLE_TIMEOUT_DAYS,
  SUSPENDED_MATCH_RETENTION_DAYS,
} from '../../limits.js';
import { ERASURE_SECTIONS } from './accountDeletion.js';

export const PRIVACY = {
  title: 'Politique de confidentialité',
  summary: {
    title: 'La discrétion par défaut',
    message: 'Wiama n’affiche aucune publicité et ne vend pas vos données.',
  },
  sections: {
    stored: {
      heading: 'Ce que nous conservons',
      items: [
        'Votre compte : un identifiant transmis par votre fournisseur de connexion, votre identifiant d’assistance, vos réglages, vos consentements, vos téléphones connectés et le jour de votre dernière visite.',
        'Votre profil : réponses, projets à deux, textes et leurs versions précédentes, photos, selfie, filtres, critères non négociables, et le dernier moment où il était visible.',
        'Votre position, arrondie à environ 2 km. Nous l’effaçons de chaque photo.',
        'Votre activité : J’aime, profils passés, matchs, messages, réactions, derniers mots, blocages et signalements.',
        'La modération : le résultat des contrôles automatiques, les signalements vous concernant et chaque décision.',
        'Premium : votre abonnement et les jours que nous vous offrons, jamais vos coordonnées bancaires.',
        'Des données techniques : compteurs d’utilisation, ordre de vos prochaines suggestions, références des envois annulés, adresse IP en cas d’échec de connexion, et journaux de requêtes sans vos textes ni vos photos.',
      ],
    },
    purposes: {
      heading: 'À quoi servent vos données',
      text: 'À fournir le service que vous demandez, à protéger les membres, ce qui relève de notre intérêt légitime, et à respecter la loi. Vos origines et vos réponses sur la religion ne sont enregistrées qu’avec votre consentement, pour présenter votre profil et vous en suggérer d’autres. Supprimer votre compte retire ce consentement.',
    },
    members: {
      heading: 'Ce que voient les membres',
      items: [
        'Votre profil, votre âge, une ville proche d’au moins 20 000 habitants et une distance par paliers de 5 km.',
        'Vos photos, floutées. Seuls vos matchs les voient nettes, et vous pouvez les masquer à chacun d’eux.',
        'Votre J’aime, s’ils ont Premium, et votre Super Like. Un match voit quand vous écrivez et ce que vous avez lu.',
        'Jamais votre date de naissance, votre selfie, vos filtres, vos critères non négociables, les profils que vous passez ni votre dernière visite.',
        `En incognito, seuls vos matchs et les profils que vous aimez peuvent vous trouver. Après ${IDLE_TIMEOUT_DAYS}\u00A0jours d’absence, votre profil n’est plus proposé jusqu’à votre retour.`,
      ],
    },
    guardian: {
      heading: 'Quand un wali est impliqué',
      items: [
        'Nous conservons votre lien avec votre wali, les numéros que vous enregistrez ou envoyez, et la liste des discussions partagées. Un match ne reçoit un numéro que si vous l’envoyez, et la modération le voit alors aussi.',
        'Un wali ajouté par vous ou par votre match lit la discussion à partir de ce moment, et vous le savez tous les deux. Il voit le profil de l’autre membre, photos floutées, ou son seul prénom si ce profil est privé.',
        'Si vous êtes wali, nous conservons l’avancée de votre lecture et votre prénom, visible du seul membre qui vous invite.',
      ],
    },
    moderators: {
      heading: 'Ce que voit la modération',
      items: [
        'Votre profil, vos photos nettes, votre selfie et votre historique de modération, tant qu’un élément vous concernant attend un examen. Une femme peut demander que seules des modératrices voient ses images.',
        'Les messages qui entourent une alerte, et toute la discussion en cas de signalement par l’un de vous ou par un wali. Les messages ne sont pas chiffrés de bout en bout.',
        'Les alertes de notre logiciel : nudité, injures, demandes d’argent, liens et coordonnées. Un refus ou une suspension est toujours décidé par une personne, et son motif figure dans l’application.',
        'Une personne de la modération ne voit rien de vous si elle a eu un match avec vous, a bloqué ou signalé votre profil, ou a suivi votre discussion comme wali.',
      ],
    },
    faceMatching: {
      heading: 'Comparaison faciale',
      text: 'Avec votre consentement, notre propre serveur compare votre selfie à vos photos, y compris celles que vous ajoutez ensuite. Il conserve le résultat, mais aucune empreinte du visage. Vous pouvez préférer un examen par la modération, ou retirer votre consentement plus tard.',
    },
    phone: {
      heading: 'Sur votre téléphone',
      text: 'Vos propres discussions et vos brouillons y restent jusqu’à la déconnexion. Si vous autorisez les notifications, l’application les demande à notre serveur même lorsqu’elle est fermée. Elles n’affichent ni nom, ni photo, ni message. Si vous verrouillez l’application, le téléphone vérifie lui-même votre visage, votre empreinte ou votre code, et nous n’en recevons rien. L’application bloque les captures des photos nettes et des discussions, mais ne peut pas empêcher quelqu’un de photographier son écran.',
    },
    thirdParties: {
      heading: 'Qui d’autre reçoit des données',
      text: 'Notre hébergeur les conserve pour notre compte. Votre fournisseur de connexion sait que vous utilisez Wiama, et votre boutique d’applications gère les paiements. Google reçoit les rapports de plantage (l’erreur, le modèle du téléphone et un numéro d’installation aléatoire) et des statistiques du détecteur de visage de votre téléphone, mais ni profil, ni photo, ni message. Nous transmettons des données aux autorités lorsque la loi l’exige, ou pour protéger un enfant.',
    },
    retention: {
      heading: 'Durées de conservation',
      text: 'Nous gardons vos données tant que votre compte existe, sauf :',
      items: [
        `Une discussion terminée\u00A0: ${ENDED_MATCH_RETENTION_DAYS}\u00A0jours, pour qu’elle puisse encore être signalée. Les discussions d’un membre suspendu\u00A0: ${SUSPENDED_MATCH_RETENTION_DAYS}\u00A0jours.`,
        'Une photo que vous retirez : effacée aussitôt ou, si elle est signalée, après la décision. Sauf classement sans suite, un signalement garde les textes du membre signalé jusqu’à l’effacement de son compte.',
        `Un export\u00A0: ${EXPORT_RETENTION_DAYS}\u00A0jours. Une notification non vue\u00A0: ${NOTIFICATION_RETENTION_DAYS}\u00A0jours. Une session inutilisée\u00A0: ${SESSION_IDLE_TIMEOUT_DAYS}\u00A0jours.`,
        'Les compteurs, suggestions, envois annulés, adresses IP et invitations de wali inutilisées : quelques jours au plus.',
      ],
    },
    ...ERASURE_SECTIONS,
    rights: {
      heading: 'Vos droits',
      text: 'Vous pouvez corriger votre profil, exporter vos données et supprimer votre compte dans l’application. L’export ne contient ni les contenus des autres membres, ni les signalements vous concernant, ni le détail des contrôles automatiques. Pour en demander davantage, vous opposer à un traitement ou le limiter, écrivez-nous. Vous pouvez aussi saisir votre autorité de protection des données.',
    },
  },
};
