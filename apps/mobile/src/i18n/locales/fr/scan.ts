import type { scan as source } from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof source> = {
  discard: 'Écarter',
  discarded: 'Scan écarté',
  restore: 'Rétablir',
  retake: 'Reprendre',
  capture: {
    title: 'Scanner un reçu ou une image',
    preview_one: '{{count}} photo',
    preview_many: '{{count}} de photos',
    preview_other: '{{count}} photos',
    caption: 'Légende (facultative)',
    captionExample: 'Hier',
    submit: 'Scanner ({{creditCost}} crédits)',
    offline: 'Vous êtes hors ligne. Le scan démarrera au retour de la connexion.',
    lowCredits_one:
      'Vous avez {{count}} crédit. Les photos non couvertes sont conservées pour plus tard.',
    lowCredits_many:
      'Vous avez {{count}} de crédits. Les photos non couvertes sont conservées pour plus tard.',
    lowCredits_other:
      'Vous avez {{count}} crédits. Les photos non couvertes sont conservées pour plus tard.',
    discardTitle: 'Quitter sans scanner ?',
  },
  queue: {
    reading: 'Lecture de la photo…',
    waiting: 'En attente',
    offline: 'Photo conservée. Elle sera scannée au retour de la connexion.',
    consent: 'Photo conservée. Activez l’analyse par IA pour la scanner.',
    credits: 'Photo conservée. Un scan coûte {{creditCost}} crédits.',
    getCredits: 'Obtenir des crédits',
  },
  failures: {
    cancelled: 'Scan annulé. Votre photo est conservée.',
    corrupt: 'Cette image est endommagée ou incomplète. Aucun crédit n’a été utilisé.',
    credits: 'Il n’y avait pas assez de crédits pour ce scan. Votre photo est conservée.',
    noText: 'Aucun texte trouvé sur cette photo. Aucun crédit n’a été utilisé.',
    server:
      'Un problème est survenu de notre côté. Votre photo est conservée et aucun crédit n’a été utilisé.',
    timeout:
      'Le scan a pris trop de temps. Votre photo est conservée et ne sera jamais facturée deux fois.',
    tooLarge:
      'Cette image est trop grande : {{megapixels}} mégapixels au maximum. Aucun crédit n’a été utilisé.',
    unreachable:
      'Homnay est injoignable. Votre photo est conservée et ne sera jamais facturée deux fois.',
    unsupported:
      'Homnay ne peut pas lire ce fichier. Utilisez une photo JPEG, PNG, WebP ou HEIC. Aucun crédit n’a été utilisé.',
  },
  defects: {
    blurred: 'La photo est floue. Tenez le téléphone immobile.',
    cropped: 'Une partie semble coupée. Cadrez le document en entier.',
    dark: 'La photo est trop sombre. Essayez avec plus de lumière.',
  },
  draft: {
    title: 'Brouillon',
    unsaved: 'Non enregistré',
    eventHint: 'Nouvel événement pour votre agenda',
    review: 'Vérifier',
    confirm: 'Valider',
  },
  fields: {
    total: 'Total',
    merchant: 'Commerce',
    date: 'Date',
    category: 'Catégorie',
    wallet: 'Portefeuille',
    note: 'Note',
    currency: 'Devise',
    transactionType: 'Type',
    title: 'Titre',
    time: 'Heure',
  },
  placeholders: {
    total: 'Saisir le total',
    merchant: 'Ajouter un commerce',
    title: 'Ajouter un titre',
    time: 'Journée',
  },
  prompts: {
    missingTotal: 'Total introuvable. C’était combien ?',
    total: 'Vérifiez le total',
    merchant: 'Vérifiez le nom du commerce',
    currency: 'La devise est incertaine',
    transactionType: 'Somme payée ou reçue ?',
    title: 'Vérifiez le titre',
    time: 'Vérifiez l’heure',
    other: 'Autre',
  },
  dateNotices: {
    missing: 'Date introuvable. C’était quand ?',
    uncertain: 'La date est incertaine',
    old: 'Date ancienne : compte pour {{month, lowercase}}',
    future: 'Cette date est dans le futur',
    pastEvent: 'Cette date est déjà passée',
  },
  duplicates: {
    image: 'Cette photo est déjà enregistrée : {{name}}, {{date}}.',
    amount: 'Ce montant est déjà enregistré le même jour : {{name}}.',
    event: 'Cet événement est déjà dans votre agenda.',
    view: 'Voir',
    attach: 'Y joindre le reçu',
    attached: 'Reçu joint à cette opération',
    confirm: 'Valider quand même',
  },
  review: {
    titles: {
      receipt: 'Vérifier le reçu',
      payment: 'Vérifier le paiement',
      event: 'Vérifier l’événement',
    },
    tabs: { details: 'Détails', items: 'Articles ({{itemCount}})', text: 'Texte' },
    hint: 'Choisissez un champ, puis touchez-le sur la photo',
    check: 'À vérifier',
    useValue: 'Utiliser {{value}}',
    editField: 'Modifier : {{field}}',
    fromPhoto: 'Choisissez sur la photo, ou saisissez au clavier.',
  },
  items: {
    match: 'Le compte est bon',
    mismatch: 'Écart : les articles font {{amount}}',
    empty: 'Aucun article trouvé. Ajoutez-en pour répartir le total.',
    add: 'Ajouter un article',
    edit: 'Modifier l’article',
    unnamed: 'Article',
    subtotal: 'Articles',
    discount: 'Remise',
    tax: 'Taxes',
    includedTax: 'Taxes comprises',
    rounding: 'Arrondi',
    tip: 'Pourboire et frais',
  },
  split: {
    open: 'Répartir',
    edit: 'Répartition',
    title: 'Répartir le reçu',
    hint: 'Choisissez des articles, puis donnez-leur une catégorie ou excluez-les. Taxes, pourboire et remise sont répartis au prorata.',
    assign: 'Catégorie',
    exclude: 'Pas à moi',
    parts: 'Parts',
  },
  text: {
    title: 'Texte de la photo',
    toTransaction: 'En faire une dépense',
    fromTransaction: 'Ce n’est pas une dépense',
  },
  outcomes: {
    saved: 'Enregistré.',
    discarded: 'Le brouillon est écarté.',
    closed: 'Ce brouillon était déjà enregistré ou écarté : rien n’a changé.',
    duplicate:
      'Pas encore enregistré : cela ressemble à un doublon. Voyez l’avertissement sur le brouillon.',
    missingAmount: 'Il faut un montant pour enregistrer.',
    missingRate: 'Il faut un taux de change pour enregistrer.',
    missingTitle: 'Il faut un titre pour enregistrer.',
    invalidSplit:
      'Pour enregistrer cette répartition, gardez au moins un article et aucune part négative.',
  },
};
