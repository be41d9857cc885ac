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
    ownTitle: 'Das ist Ihr eigenes Depot',
    ownMessage: 'Beim Ersetzen wird überschrieben, was Sie auf diesem Gerät eingegeben haben.',
    olderTitle: 'Das scheint ein älterer Stand zu sein',
    olderMessage:
      'Er wurde am %{incomingDate} geteilt, Ihrer am %{storedDate}. Fragen Sie im Zweifel zuerst Ihre Familie.',
    unreadableTitle: 'Dieser Code konnte nicht gelesen werden',
    unreadableMessage:
      'Vielleicht fehlt ein Teil davon. Es wurde nichts verändert. Bitten Sie Ihre Familie, ihn noch einmal zu senden.',
    newerTitle: 'Bitte Lindling aktualisieren',
    newerMessage:
      'Dieser Code stammt aus einer neueren Version. Aktualisieren Sie die App in Ihrem App-Store und öffnen Sie den Code dann noch einmal.',
    greeting:
      'Ihre Familie hat Ihnen das Ersparte für %{names} geschickt. Sie können es hier jederzeit ansehen. Geld lässt sich damit nicht bewegen.',
  },
  importAction: {
    import: 'Übernehmen',
    up_to_date: 'Öffnen',
    replace_own: 'Ersetzen',
    update: 'Aktualisieren',
    replace_newer: 'Ersetzen',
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
    restoreDetail: 'Kann Depots auf diesem Gerät ersetzen',
    chooseMessage: 'Sie sehen, was in der Datei steht, bevor sich etwas ändert.',
    choose: 'Datei auswählen',
    createdOn: 'Sicherungs\u00ADkopie vom %{date}',
    confirm: 'Übernehmen',
  },
  backupError: {
    backup_too_large:
      'Eine Sicherungs\u00ADkopie darf höchstens 5 MB groß sein. Diese Datei ist größer.',
    not_a_backup:
      'Diese Datei ist keine vollständige Lindling-Sicherungs\u00ADkopie. Wählen Sie die Originaldatei mit dem Namen „lindling-backup“.',
    newer_backup:
      'Diese Sicherungs\u00ADkopie stammt aus einer neueren Version. Bitte aktualisieren Sie Lindling.',
    damaged_backup:
      'Diese Sicherungs\u00ADkopie ist beschädigt. Es wurde nichts verändert. Versuchen Sie eine andere.',
    read_failed: 'Die Datei ließ sich nicht öffnen. Bitte versuchen Sie es erneut.',
  },
};
