import type { settingsTexts as englishTexts } from '../en/settings';

export const settingsTexts: typeof englishTexts = {
  settings: {
    title: 'Einstellungen',
    appearance: 'Darstellung',
    prices: 'Kurse',
    refresh: 'Kurse jetzt aktualisieren',
    refreshProgress: '%{current} von %{total} wird geladen …',
    upToDate: 'Aktuell: %{date}',
    noPricesNeeded: 'Es gibt noch keine Kurse zu laden.',
    oncePerDay: 'Heute geprüft. Neue Kurse gibt es einmal am Tag.',
    tryLater: 'Bitte versuchen Sie es später noch einmal.',
    family: 'Für die Familie',
    editMode: 'Bearbeiten erlauben',
    editModeOnDetail: 'An, bis Sie die App für 5 Minuten verlassen',
    editModeOffDetail: 'Um ein erhaltenes Depot zu ändern',
    needsPin: 'Fragt nach der PIN',
    editLock: 'Bearbei\u00ADtungs\u00ADsperre',
    lockOn: 'An',
    lockOff: 'Änderungen mit einer PIN schützen',
    changePin: 'PIN ändern',
    about: 'Über die App',
    portfolios: 'Alle Depots',
  },
  theme: {
    system: 'Automatisch',
    light: 'Hell',
    dark: 'Dunkel',
  },
  pin: {
    enter: 'PIN eingeben',
    choose: 'Neue PIN wählen',
    repeat: 'Neue PIN wiederholen',
    purpose: 'Vier Ziffern schützen die Sparpläne vor Änderungen.',
    mismatch: 'Die PINs sind verschieden. Bitte noch einmal.',
    wrong: {
      one: 'Falsche PIN. Noch 1 Versuch.',
      other: 'Falsche PIN. Noch %{count} Versuche.',
    },
    lockout: {
      one: 'Zu viele Fehlversuche.\nBitte 1 Sekunde warten.',
      other: 'Zu viele Fehlversuche.\nBitte %{count} Sekunden warten.',
    },
    progress: '%{entered} von %{total} Ziffern eingegeben',
    backspace: 'Letzte Ziffer löschen',
    forgot: 'PIN vergessen?',
  },
  forgotPin: {
    intro:
      'Niemand kann die PIN nachschlagen. Eine Neuinstallation entfernt sie, zusammen mit den Depots.',
    step1: 'Zuerst eine Sicherungs\u00ADkopie speichern',
    step1Detail:
      'Senden Sie sich die Datei oder legen Sie sie in Ihren Dateien ab. Sie enthält keine PIN.',
    step2: 'Lindling neu installieren',
    step2Detail: 'Löschen Sie die App und laden Sie sie neu aus Ihrem App-Store.',
    step3: 'Sicherungs\u00ADkopie öffnen',
    step3Detail: 'Tippen Sie auf „Code scannen“ und dann auf „Sicherungs\u00ADkopie öffnen“.',
  },
  lock: {
    readOnlyTitle: 'Nur zum Ansehen',
    readOnlyMessage:
      'Um ein erhaltenes Depot zu ändern, schalten Sie in den Einstellungen „Bearbeiten erlauben“ ein.',
  },
  about: {
    title: 'Infos und Hinweise',
    version: 'Version %{version}',
    disclaimer: 'Eine Übersicht, kein Depotauszug',
    disclaimerDetail:
      'Lindling ist mit keiner Bank und keinem Broker verbunden. Die Zahlen können von echten Auszügen abweichen. Kurse sind ohne Gewähr, und nichts hier ist eine Anlageberatung.',
    calculation: 'So entstehen die Zahlen',
    purchases: 'Einzahlungen',
    purchasesDetail:
      'Mit jeder Einzahlung werden nach Abzug der Gebühr Fondsanteile zum Schlusskurs des Tages gekauft. An Wochenenden und Feiertagen zählt der nächste Börsentag. Nach einem Abgleich zählen die Anteile aus dem Depotauszug.',
    value: 'Aktueller Wert',
    valueDetail:
      'Alle Anteile zum letzten Schlusskurs. Fonds in anderer Währung werden zum Tageskurs umgerechnet.',
    gain: 'Gewinn oder Verlust',
    gainDetail: 'Der aktuelle Wert plus alle Entnahmen, abzüglich aller Einzahlungen.',
    distributions: 'Ausschüttungen',
    distributionsDetail:
      'Manche Fonds schütten Geld aus. Es wird getrennt gezeigt oder wieder angelegt, wenn der Sparplan das vorsieht. Beides vor Steuern.',
    notIncluded: 'Nicht enthalten',
    notIncludedDetail:
      'Steuern sowie Gebühren und Verkäufe, die Ihre Familie nicht eingetragen hat.',
    privacy: 'Was dieses Gerät verlässt',
    priceRequests: 'Kursabfragen',
    priceRequestsDetail:
      'Yahoo Finance erhält den Text der Fondssuche, sobald Sie auf „Suchen“ tippen, die Kürzel oder ISINs der gewählten oder erhaltenen Fonds, Währungspaare, den Zeitraum und den Namen der App. Wie jede Website sieht es die Internetadresse dieses Geräts. Namen und Beträge aus Ihren Sparplänen erhält es nie.',
    sharing: 'Was Sie selbst senden',
    sharingDetail:
      'Datei, Code, Link und Sicherungs\u00ADkopie enthalten Namen, Geburtsdaten, Fonds, Beträge, Termine, Anlässe und zufällige Kennungen für den Stand und sind nicht verschlüsselt. Wie ein gedrucktes Blatt gehen sie nur dorthin, wohin Sie sie senden.',
    nothingElse: 'Sonst nichts',
    nothingElseDetail:
      'Lindling braucht keine Anmeldung und hat keinen Server, keine Werbung und kein Tracking. Die Daten sind nicht Teil der Cloud-Sicherung Ihres Geräts. Teilen Sie Ihre Depots deshalb, oder speichern Sie in den Einstellungen eine Sicherungs\u00ADkopie.',
  },
  ownership: {
    title: 'Kümmern Sie sich auch um dieses Depot?',
    message:
      '„%{name}“ wurde an dieses Gerät geschickt. Als Elternteil machen Sie es zu Ihrem eigenen: Dann können Sie es ändern und teilen.',
    confirm: 'Ja, mitverwalten',
    forward: 'Nein, nur weitergeben',
    release: 'Hier nur noch ansehen',
    releaseMessage:
      '„Bearbeiten“ verschwindet, und neue Stände der Familie brauchen keine PIN. Mit „Bearbeiten erlauben“ in den Einstellungen geht es zurück.',
    releaseConfirm: 'Nur noch ansehen',
  },
};
