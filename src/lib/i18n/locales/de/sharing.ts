import type { sharingTexts as englishTexts } from '../en/sharing';

export const sharingTexts: typeof englishTexts = {
  import: {
    grandchildCount: {
      zero: 'Noch keine Enkelkinder',
      one: '1 Enkelkind',
      other: '%{count} Enkelkinder',
    },
    sharedOn: 'Geteilt am %{date}',
    whatIsNew: 'Das ist neu',
    whatWouldChange: 'Das würde sich ändern',
    upToDateTitle: 'Schon auf dem neuesten Stand',
    upToDateMessage: 'Dieses Gerät hat bereits dieselben Sparpläne.',
    olderTitle: 'Das ist ein älterer Stand',
    olderMessage: 'Dieses Gerät hat schon einen neueren.',
    unreadableTitle: 'Dieser Code konnte nicht gelesen werden',
    unreadableMessage:
      'Vielleicht fehlt ein Teil davon. Es wurde nichts verändert. Bitten Sie Ihre Familie, ihn noch einmal zu senden.',
    newerTitle: 'Bitte Lindling aktualisieren',
    newerMessage:
      'Dieser Code stammt aus einer neueren Version. Aktualisieren Sie die App in Ihrem App-Store und öffnen Sie den Code dann noch einmal.',
    greeting:
      'Ihre Familie hat Ihnen das Ersparte für %{names} geschickt. Sie können es hier jederzeit ansehen. Geld lässt sich damit nicht bewegen.',
    conflictTitle: 'An zwei Stellen geändert',
    conflictOwn:
      'Diesem Stand fehlen Änderungen von diesem Gerät, dafür hat er andere. „Zusammen\u00ADführen“ behält beides.',
    conflictReceived:
      'Diesem Stand fehlen Änderungen, die Sie schon haben. Bitten Sie Ihre Familie, ihre Stände zusammenzuführen und neu zu senden.',
    storedDate: 'Der Stand auf diesem Gerät ist vom %{date}.',
    ownershipTitle: 'Es wird Ihr eigenes Depot',
    ownershipMessage:
      'Bisher war es hier nur zum Ansehen. Danach lässt es sich auf diesem Gerät bearbeiten.',
    whatWouldBeLost: 'Das ginge verloren',
    whatWasRemoved: 'Das wurde entfernt',
    undoHint: 'Bis zum nächsten neuen Stand lässt sich das in den Einstellungen rückgängig machen.',
    truncatedLink:
      'Im Text stand auch ein abgeschnittener Link. Er könnte neuer sein: Kopieren Sie die ganze Nachricht, oder bitten Sie um die Datei.',
  },
  importAction: {
    unknown: 'Übernehmen',
    same: 'Öffnen',
    newer: 'Aktualisieren',
    keep: 'Meinen behalten',
    replace: 'Ersetzen',
    combine: 'Zusammen\u00ADführen',
  },
  change: {
    renamed: 'Neuer Name: %{name}',
    currency: 'Neue Währung: %{currency}',
    before: 'Vorher: %{previous}',
    grandchildAdded: 'Neu dabei: %{name}',
    grandchildRemoved: '%{name} steht nicht mehr in der Liste',
    amount: 'Betrag von %{previous} auf %{amount} korrigiert',
    day: 'Jetzt am %{day}. des Monats',
    noEnd: 'Kein Enddatum mehr',
    note: 'Anlass: %{note}',
    noNote: 'Anlass entfernt',
    reinvests: 'Ausschüttungen werden wieder angelegt',
    paysOut: 'Ausschüttungen werden nicht wieder angelegt',
    isin: 'Fondsnummer korrigiert',
    withEntries: { one: 'Mit 1 Eintrag', other: 'Mit %{count} Einträgen' },
    removedLine: 'Gilt nicht mehr: %{line}',
    pause: 'Der Sparplan pausiert: %{period}.',
    date: 'Datum vom %{previous} auf den %{date} korrigiert',
    birthDate: 'Geburtsdatum von %{name}',
    noBirthDate: 'Geburtsdatum entfernt',
    entryAdded: 'Neuer Eintrag für %{name}',
    entryChanged: 'Eintrag für %{name} geändert',
    entryRemoved: 'Eintrag für %{name} entfernt',
    resumes: 'Ab %{month} läuft er weiter.',
  },
  planAdded: {
    monthly: 'Neuer Sparplan für %{name}',
    oneoff: 'Neues Geschenk für %{name}',
  },
  planChanged: {
    monthly: 'Sparplan für %{name} geändert',
    oneoff: 'Geschenk für %{name} geändert',
  },
  planRemoved: {
    monthly: 'Sparplan für %{name} entfernt',
    oneoff: 'Geschenk für %{name} entfernt',
  },
  backup: {
    title: 'Sicherungs\u00ADkopie',
    save: 'Sicherungs\u00ADkopie speichern',
    saveDetail: 'Eine Datei mit allen Depots',
    restore: 'Sicherungs\u00ADkopie öffnen',
    restoreDetail: 'Sie wählen, welche Depots',
    chooseMessage: 'Sie sehen, was in der Datei steht, bevor sich etwas ändert.',
    choose: 'Datei auswählen',
    createdOn: 'Sicherungs\u00ADkopie vom %{date}',
    confirm: 'Übernehmen',
    isLeftAlone: 'Wird nicht übernommen',
    incomplete:
      'Ein Depot auf diesem Gerät ließ sich nicht lesen und fehlt in der Sicherungs\u00ADkopie. Mit der App würde es gelöscht.',
    notCreated:
      'Es ließ sich keine Sicherungs\u00ADkopie erstellen. Prüfen Sie das Datum des Geräts und versuchen Sie es erneut.',
    onlyCopyTitle: 'Nur auf diesem Gerät',
    onlyCopyMessage:
      'Geht das Gerät verloren, sind die Einträge weg. Teilen Sie sie, oder speichern Sie eine Sicherungs\u00ADkopie.',
    isRestored: 'Wird übernommen',
    confirmSave: 'Haben Sie die Datei außerhalb dieses Geräts gespeichert?',
  },
  backupError: {
    backup_too_large:
      'Eine Sicherungs\u00ADkopie darf höchstens %{limit} MB groß sein. Diese Datei ist größer.',
    not_a_backup:
      'Diese Datei ist keine vollständige Lindling-Sicherungs\u00ADkopie. Wählen Sie die Originaldatei mit dem Namen „lindling-backup“.',
    newer_backup:
      'Diese Sicherungs\u00ADkopie stammt aus einer neueren Version. Bitte aktualisieren Sie Lindling.',
    damaged_backup:
      'Diese Sicherungs\u00ADkopie ist beschädigt. Es wurde nichts verändert. Versuchen Sie eine andere.',
    read_failed: 'Die Datei ließ sich nicht öffnen. Bitte versuchen Sie es erneut.',
  },
  combine: {
    title: 'Beide Stände zusammen\u00ADführen',
    intro: 'Alles aus beiden bleibt erhalten. Schalten Sie aus, was nicht bleiben soll.',
    both: 'Was stimmt?',
    stored: 'Nur auf diesem Gerät',
    incoming: 'Nur im anderen Stand',
    isKept: 'Bleibt erhalten',
    isDropped: 'Fällt weg',
    undecided: 'Wählen Sie zuerst, was stimmt. Noch offen: %{total}',
    invalid:
      'Diese Auswahl passt nicht zusammen: Ein Sparplan würde vor seinem Beginn enden, oder seine Gebühr wäre so hoch wie sein Betrag. Ändern Sie eine Angabe.',
    day: 'Am %{day}. des Monats',
    noNote: 'Kein Anlass',
    noEnd: 'Der Sparplan läuft weiter',
  },
  combineChoice: {
    stored: 'Wie auf diesem Gerät',
    incoming: 'Wie im anderen Stand',
    both: 'Beide behalten',
    twoEntries: 'Es sind zwei verschiedene Einträge',
    twoChildren: 'Es sind zwei Kinder',
    eitherChild: '%{stored} oder %{incoming}',
    forChild: 'Für %{name}',
  },
  combineSubject: {
    name: 'Name des Depots',
    currency: 'Währung',
    grandchild: 'Enkelkind: %{name}',
    monthly: 'Sparplan für %{name}',
    oneoff: 'Geschenk für %{name}',
    transaction: 'Eintrag für %{name}',
  },
  previous: {
    heading: 'Frühere Stände',
    rowDetail: 'Zurück zum Stand vor dem letzten Ersetzen',
    title: 'Früherer Stand',
    message:
      'Er ist vom %{date}. Der jetzige Stand wird aufbewahrt, Sie können also wieder zurück.',
    same: 'Er hat dieselben Einträge wie der jetzige Stand.',
    confirm: 'Zu diesem Stand zurück',
    missing: 'Es gibt keinen lesbaren früheren Stand.',
  },
  backupRelation: {
    unknown: 'Nicht auf diesem Gerät',
    same: 'Schon auf dem neuesten Stand',
    newer: 'Die Datei ist neuer',
    older: 'Dieses Gerät hat einen neueren Stand',
    conflict: 'An zwei Stellen geändert',
  },
};
