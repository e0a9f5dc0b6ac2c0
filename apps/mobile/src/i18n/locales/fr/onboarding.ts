import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof source> = {
  welcome: {
    title: 'Bienvenue sur Homnay',
    headline: 'Scannez un reçu, ou dites-le.',
    tagline: 'Argent, hydratation, agenda et jours à deux, dans un seul chat.',
    language: 'Langue',
    free: 'Commencez gratuitement, sans carte bancaire.',
  },
  signIn: {
    title: 'Se connecter',
    explanation:
      'Nous vous enverrons un lien par e-mail. Pas de mot de passe, même pour créer un compte.',
    email: 'E-mail',
    sendLink: 'Envoyer le lien',
    rateLimited:
      'Trop de liens ont été demandés. Utilisez le dernier, ou réessayez dans 15 minutes.',
    expired: 'Reconnectez-vous. Tout est resté sur ce téléphone.',
    accountDeleted: 'Votre compte et ses données ont été supprimés.',
  },
  checkMail: {
    title: 'Consultez vos e-mails',
    explanation:
      'Nous avons envoyé un lien à {{email}}. Ouvrez-le sur ce téléphone dans les 15 minutes.',
    resend: 'Renvoyer le lien',
    resent: 'Un nouveau lien est en route',
    changeEmail: 'Changer d’adresse',
    verifying: 'Connexion en cours',
    linkExpired:
      'Ce lien a expiré, a déjà servi ou concerne une autre adresse. Demandez-en un nouveau.',
  },
  restore: {
    title: 'Chargement de vos données',
    failed: 'Impossible de charger vos données',
  },
  step: 'Étape {{stepNumber}} sur {{stepCount}}',
  profile: {
    title: 'À propos de vous',
    explanation:
      'Pour régler votre objectif d’eau, vos heures de rappel et vos totaux. Vous pourrez y revenir.',
  },
  notifications: {
    title: 'Rappels',
    heading: 'Un rappel au bon moment',
    explanation:
      'Homnay peut vous rappeler de boire et vous prévenir pour vos événements, anniversaires et budgets.',
    allow: 'Autoriser les notifications',
    skip: 'Passer',
  },
  consents: {
    title: 'Confidentialité',
    explanation:
      'Ces deux options restent désactivées sans votre accord. Vous les retrouverez dans Réglages.',
    finish: 'Commencer',
  },
};
