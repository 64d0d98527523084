import type { Messages } from './en';

export const it: Messages = {
  common: {
    back: 'Indietro',
    cancel: 'Annulla',
    done: 'Fine',
    ok: 'OK',
    tryAgain: 'Riprova',
    findReply: 'Trova una risposta',
    today: 'Oggi',
    yesterday: 'Ieri',
    clearText: 'Cancella testo',
    quoted: '«{{text}}»',
  },
  tabs: {
    find: 'Cerca',
    favorites: 'Preferiti',
    recent: 'Recenti',
  },
  tone: {
    label: 'Tono',
    practical: 'Pratico',
    playful: 'Scherzoso',
    mix: 'Misto',
    locked: 'Tono bloccato: qui le battute sono fuori luogo.',
  },
  find: {
    title: 'Cosa devi dire?',
    queryLabel: 'Parole chiave',
    queryPlaceholder: 'Es. «in ritardo» o «disdire cena»',
    draw: 'Trova',
    browse: 'Oppure scegli una situazione',
    suggestions: 'Suggerimenti',
    noSuggestions:
      'Ancora nessun risultato. Prova altre parole o tocca Trova per risposte generiche.',
  },
  category: {
    subtitle: 'Scegli la tua situazione',
    sensitive: 'Delicata',
  },
  results: {
    general: 'Risposte generiche',
    closestMatch: 'Situazione più simile:',
    noMatch: 'Nessun risultato, ecco risposte generiche',
    respectfulNote: 'Qui il tono resta rispettoso.',
    crisisNote:
      'Se sei in pericolo o pensi di farti del male, contatta i servizi di emergenza locali o una persona di fiducia.',
    drawAgain: 'Altre risposte',
    alsoTry: 'Prova anche',
    noReplies: 'Nessuna risposta con questo tono. Provane un altro.',
    announcement: 'Nuove risposte: {{title}}',
  },
  reply: {
    audienceHint: 'per chi sta allo scherzo',
    copy: 'Copia',
    copyLabel: 'Copia la risposta {{number}}',
    favoriteLabel: 'Aggiungi la risposta {{number}} ai preferiti',
    share: 'Condividi',
  },
  favorites: {
    empty: 'Ancora nessun preferito. Tocca il cuore su una risposta.',
    filterPlaceholder: 'Cerca nei preferiti',
    allLanguages: 'Tutte',
    noResults: 'Nessun preferito corrisponde alla ricerca.',
    clearFilters: 'Mostra tutti',
    remove: 'Rimuovi',
    removeLabel: 'Rimuovi la risposta {{number}} dai preferiti',
  },
  recent: {
    empty: 'Le tue ricerche recenti appariranno qui.',
    clear: 'Cancella cronologia',
    clearTitle: 'Cancellare la cronologia?',
    clearMessage: 'Tutte le ricerche recenti verranno eliminate. I preferiti restano.',
    clearConfirm: 'Cancella',
    deleteDraw: 'Elimina questa ricerca',
  },
  settings: {
    title: 'Impostazioni',
    language: 'Lingua',
    region: 'Area geografica',
    languageNote: 'Preferiti e recenti restano nella lingua in cui li hai salvati.',
    restartTitle: 'Riavvia per completare',
    restartMessage:
      "Questa lingua si legge nell'altra direzione. Chiudi del tutto Wellput e riaprila per completare il cambio.",
    about: 'Informazioni',
    offlineTitle: 'Funziona offline',
    offlineText: 'Tutte le risposte sono già scritte e salvate sul tuo dispositivo.',
    privacyTitle: 'Nessun dato raccolto',
    privacyText:
      'Niente account, pubblicità o tracciamento. Ciò che salvi resta su questo dispositivo.',
    audienceTitle: 'Pensa a chi legge',
    audienceText:
      'Le risposte scherzose sono per chi ha il tuo stesso umorismo. Valuta tu quando usarle.',
  },
  toast: {
    copied: 'Copiata',
    copyFailed: 'Impossibile copiare',
    saveFailed: 'Impossibile salvare',
    shareFailed: 'Impossibile condividere',
    favoriteRemoved: 'Rimossa dai preferiti',
    favoriteLimit: 'Hai troppi preferiti. Rimuovine uno per salvarne un altro.',
    undo: 'Annulla',
  },
  launch: {
    corruptTitle: 'Alcuni dati sono stati azzerati',
    corruptMessage:
      'Una parte dei dati salvati era danneggiata e non è stato possibile recuperarla. Il resto è al sicuro.',
    readErrorTitle: 'Impossibile aprire i dati salvati',
    readErrorMessage:
      'Non è stato eliminato nulla. Riprova, oppure ricomincia da zero per cancellare i dati illeggibili.',
    startFresh: 'Ricomincia da zero',
    crashTitle: 'Qualcosa è andato storto',
    crashMessage: 'Preferiti e cronologia sono al sicuro.',
  },
};
