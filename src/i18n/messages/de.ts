import type { Messages } from './en';

export const de: Messages = {
  common: {
    back: 'Zurück',
    cancel: 'Abbrechen',
    done: 'Fertig',
    ok: 'OK',
    tryAgain: 'Erneut versuchen',
    findReply: 'Antwort finden',
    today: 'Heute',
    yesterday: 'Gestern',
    clearText: 'Text löschen',
    quoted: '„{{text}}“',
  },
  tabs: {
    find: 'Suchen',
    favorites: 'Favoriten',
    recent: 'Verlauf',
  },
  tone: {
    label: 'Ton',
    practical: 'Sachlich',
    playful: 'Witzig',
    mix: 'Gemischt',
    locked: 'Der Ton steht fest: Witze passen hier nicht.',
  },
  find: {
    title: 'Was möchtest du sagen?',
    queryLabel: 'Stichwörter',
    queryPlaceholder: 'z. B. „zu spät“ oder „Essen absagen“',
    draw: 'Finden',
    browse: 'Oder wähle eine Situation',
    suggestions: 'Vorschläge',
    noSuggestions:
      'Noch kein Treffer. Versuche andere Wörter oder tippe für allgemeine Antworten auf „Finden“.',
  },
  category: {
    subtitle: 'Wähle, was passt',
    sensitive: 'Sensibel',
  },
  results: {
    general: 'Allgemeine Antworten',
    closestMatch: 'Bester Treffer:',
    noMatch: 'Kein Treffer, daher allgemeine Antworten',
    respectfulNote: 'Hier bleibt der Ton respektvoll.',
    crisisNote:
      'Wenn du in Gefahr bist oder daran denkst, dir etwas anzutun, wende dich bitte an den örtlichen Notruf oder an einen Menschen, dem du vertraust.',
    drawAgain: 'Neue Antworten',
    alsoTry: 'Ähnliche Situationen',
    noReplies: 'Keine Antworten in diesem Ton. Wähle einen anderen.',
    announcement: 'Neue Antworten: {{title}}',
  },
  reply: {
    audienceHint: 'fürs passende Publikum',
    copy: 'Kopieren',
    copyLabel: 'Antwort {{number}} kopieren',
    favoriteLabel: 'Antwort {{number}} als Favorit speichern',
    share: 'Teilen',
  },
  favorites: {
    empty: 'Noch keine Favoriten. Tippe bei einer Antwort aufs Herz.',
    filterPlaceholder: 'Favoriten durchsuchen',
    allLanguages: 'Alle',
    noResults: 'Keine Favoriten passen zu deiner Suche.',
    clearFilters: 'Alle anzeigen',
    remove: 'Entfernen',
    removeLabel: 'Antwort {{number}} aus Favoriten entfernen',
  },
  recent: {
    empty: 'Hier erscheinen deine zuletzt gefundenen Antworten.',
    clear: 'Verlauf löschen',
    clearTitle: 'Verlauf löschen?',
    clearMessage: 'Alle Einträge im Verlauf werden gelöscht. Deine Favoriten bleiben.',
    clearConfirm: 'Löschen',
    deleteDraw: 'Eintrag löschen',
  },
  settings: {
    title: 'Einstellungen',
    language: 'Sprache',
    region: 'Region',
    languageNote: 'Favoriten und Verlauf bleiben in der Sprache, in der sie gespeichert wurden.',
    restartTitle: 'Neustart nötig',
    restartMessage:
      'Diese Sprache hat eine andere Leserichtung. Schließe Wellput ganz und öffne die App erneut, um den Wechsel abzuschließen.',
    about: 'Über die App',
    offlineTitle: 'Funktioniert offline',
    offlineText: 'Alle Antworten sind vorformuliert und schon auf deinem Gerät.',
    privacyTitle: 'Keine Datenerfassung',
    privacyText:
      'Kein Konto, keine Werbung, kein Tracking. Was du speicherst, bleibt auf diesem Gerät.',
    audienceTitle: 'Kenne dein Gegenüber',
    audienceText:
      'Witzige Antworten sind für Menschen mit deinem Humor. Du entscheidest, was passt.',
  },
  toast: {
    copied: 'Kopiert',
    copyFailed: 'Kopieren fehlgeschlagen',
    saveFailed: 'Speichern fehlgeschlagen',
    shareFailed: 'Teilen fehlgeschlagen',
    favoriteRemoved: 'Aus Favoriten entfernt',
    favoriteLimit: 'Deine Favoriten sind voll. Entferne zuerst einen.',
    undo: 'Rückgängig',
  },
  launch: {
    corruptTitle: 'Einige Daten wurden zurückgesetzt',
    corruptMessage:
      'Ein Teil deiner Daten war beschädigt und ließ sich nicht wiederherstellen. Der Rest ist sicher.',
    readErrorTitle: 'Deine Daten ließen sich nicht öffnen',
    readErrorMessage:
      'Es wurde nichts gelöscht. Versuche es erneut oder fange neu an, um die unlesbaren Daten zu löschen.',
    startFresh: 'Neu anfangen',
    crashTitle: 'Etwas ist schiefgelaufen',
    crashMessage: 'Deine Favoriten und dein Verlauf sind sicher.',
  },
};
