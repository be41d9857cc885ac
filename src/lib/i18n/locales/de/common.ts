import type { commonTexts as englishTexts } from '../en/common';

export const commonTexts: typeof englishTexts = {
  common: {
    appName: 'Lindling',
    back: 'Zurück',
    cancel: 'Abbrechen',
    delete: 'Löschen',
    done: 'Fertig',
    edit: 'Bearbeiten',
    ok: 'OK',
    save: 'Speichern',
    tryAgain: 'Erneut versuchen',
    year: 'Jahr',
    and: '%{first} und %{last}',
    showMore: 'Mehr anzeigen',
    calendarFailed: 'Der Kalender ließ sich nicht öffnen. Tippen Sie noch einmal auf das Datum.',
  },
  welcome: {
    title: 'Sehen, wie das Ersparte wächst',
    subtitle: 'Alles, was Sie für Ihre Enkel zurücklegen, auf einen Blick.',
    setUp: 'Für die Großeltern einrichten',
    tryDemo: 'Beispiel ansehen',
    promise: 'Ohne Anmeldung, Werbung und Tracking.',
  },
  demo: {
    banner: 'Beispiel',
    bannerDetail: 'Erfundene Zahlen',
    exit: 'Beenden',
    exitShort: 'Ende',
    worldSecurity: 'Welt-Aktien-ETF (Beispiel)',
    foreignSecurity: 'Top-500-ETF (Beispiel)',
    waterSecurity: 'Wasser-ETF (Beispiel)',
    schoolNote: 'Zur Einschulung',
    birthdayNote: 'Zum Geburtstag',
    christeningNote: 'Zur Taufe',
    bicycleNote: 'Fahrrad',
  },
  storageFault: {
    portfolio_unreadable:
      'Ein gespeichertes Depot ließ sich nicht öffnen. Es wurde nicht gelöscht. Scannen Sie den Code Ihrer Familie erneut oder öffnen Sie eine Sicherungs\u00ADkopie.',
    portfolio_newer_version:
      'Ein Depot wurde mit einer neueren Version von Lindling gespeichert. Es bleibt erhalten. Aktualisieren Sie die App, um es zu öffnen.',
    series_unreadable:
      'Einige gespeicherte Kurse waren nicht lesbar und werden neu geladen. Ihre Sparpläne sind nicht betroffen.',
    series_write_failed:
      'Neue Kurse ließen sich nicht auf dem Gerät speichern. Bitte geben Sie Speicherplatz frei.',
    settings_unreadable:
      'Die Einstellungen waren nicht lesbar und wurden zurückgesetzt. Die Bearbeitungssperre ist aus.',
    settings_write_failed:
      'Eine Einstellung ließ sich nicht speichern. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    portfolio_read_failed:
      'Ein gespeichertes Depot ließ sich gerade nicht lesen. Es wurde nicht gelöscht.',
  },
  errors: {
    notFoundTitle: 'Diese Seite gibt es nicht',
    notFoundMessage: 'Vielleicht wurde sie entfernt. Alles andere ist noch da.',
    goToStart: 'Zum Anfang',
    renderTitle: 'Etwas ist schiefgegangen',
    renderMessage:
      'Diese Ansicht ließ sich nicht anzeigen. Ihre Einträge sind weiterhin gespeichert.',
    loadTitle: 'Ihre Daten ließen sich nicht öffnen',
    loadMessage:
      'Es wurde nichts gelöscht. Versuchen Sie es erneut oder starten Sie das Gerät neu.',
  },
};
