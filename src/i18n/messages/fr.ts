import type { Messages } from './en';

export const fr: Messages = {
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    done: 'Terminé',
    ok: 'OK',
    tryAgain: 'Réessayer',
    findReply: 'Trouver une réponse',
    today: "Aujourd'hui",
    yesterday: 'Hier',
    clearText: 'Effacer le texte',
    quoted: '« {{text}} »',
  },
  tabs: {
    find: 'Chercher',
    favorites: 'Favoris',
    recent: 'Récents',
  },
  tone: {
    label: 'Ton',
    practical: 'Sérieux',
    playful: 'Drôle',
    mix: 'Les deux',
    locked: "Ton verrouillé : le sujet ne se prête pas à l'humour.",
  },
  find: {
    title: 'Un message à faire passer ?',
    queryLabel: 'Mots-clés',
    queryPlaceholder: 'Ex. : retard réunion, annuler dîner',
    draw: 'Trouver',
    browse: 'Ou choisissez une situation',
    suggestions: 'Suggestions',
    noSuggestions:
      "Aucun résultat. Essayez d'autres mots ou touchez Trouver pour des réponses passe-partout.",
  },
  category: {
    subtitle: 'Choisissez votre situation',
    sensitive: 'Délicat',
  },
  results: {
    general: 'Réponses passe-partout',
    closestMatch: 'Le plus proche :',
    noMatch: 'Aucun résultat, voici des réponses passe-partout',
    respectfulNote: 'Ici, le ton reste sobre et respectueux.',
    crisisNote:
      'Si vous êtes en danger ou pensez à vous faire du mal, contactez les secours ou une personne de confiance.',
    drawAgain: 'Autres réponses',
    alsoTry: 'Voir aussi',
    noReplies: 'Aucune réponse sur ce ton. Essayez-en un autre.',
    announcement: 'Nouvelles réponses : {{title}}',
  },
  reply: {
    audienceHint: 'pour qui saura en rire',
    copy: 'Copier',
    copyLabel: 'Copier la réponse {{number}}',
    favoriteLabel: 'Ajouter la réponse {{number}} aux favoris',
    share: 'Partager',
  },
  favorites: {
    empty: "Aucun favori. Touchez le cœur d'une réponse.",
    filterPlaceholder: 'Chercher dans les favoris',
    allLanguages: 'Toutes',
    noResults: 'Aucun favori ne correspond.',
    clearFilters: 'Tout afficher',
    remove: 'Retirer',
    removeLabel: 'Retirer la réponse {{number}} des favoris',
  },
  recent: {
    empty: 'Vos recherches récentes apparaîtront ici.',
    clear: "Effacer l'historique",
    clearTitle: "Effacer l'historique ?",
    clearMessage: 'Toutes vos recherches récentes seront supprimées. Vos favoris sont conservés.',
    clearConfirm: 'Effacer',
    deleteDraw: 'Supprimer cette recherche',
  },
  settings: {
    title: 'Réglages',
    language: 'Langue',
    region: 'Région',
    languageNote: "Les favoris et l'historique restent dans leur langue d'origine.",
    restartTitle: 'Redémarrez pour terminer',
    restartMessage:
      "Cette langue se lit dans l'autre sens. Fermez complètement Wellput, puis rouvrez l'application.",
    about: 'À propos',
    offlineTitle: 'Fonctionne hors ligne',
    offlineText: "Toutes les réponses sont écrites à l'avance et déjà sur votre appareil.",
    privacyTitle: 'Aucune donnée collectée',
    privacyText:
      'Ni compte, ni publicité, ni suivi. Ce que vous enregistrez reste sur cet appareil.',
    audienceTitle: 'À chacun son humour',
    audienceText:
      'Les réponses drôles sont pour les personnes qui partagent votre humour. À vous de juger.',
  },
  toast: {
    copied: 'Copié',
    copyFailed: 'Copie impossible',
    saveFailed: 'Enregistrement impossible',
    shareFailed: 'Partage impossible',
    favoriteRemoved: 'Réponse retirée des favoris',
    favoriteLimit: 'Liste de favoris pleine. Retirez-en un pour faire de la place.',
    undo: 'Annuler',
  },
  launch: {
    corruptTitle: 'Des données ont été réinitialisées',
    corruptMessage:
      "Une partie de vos données était endommagée et n'a pas pu être restaurée. Le reste est intact.",
    readErrorTitle: "Impossible d'ouvrir vos données",
    readErrorMessage:
      "Rien n'a été supprimé. Réessayez, ou repartez de zéro pour effacer les données illisibles.",
    startFresh: 'Repartir de zéro',
    crashTitle: 'Une erreur est survenue',
    crashMessage: 'Vos favoris et votre historique sont intacts.',
  },
};
