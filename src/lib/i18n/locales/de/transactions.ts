import type { transactionTexts as englishTexts } from '../en/transactions';

export const transactionTexts: typeof englishTexts = {
  grandchildEditor: {
    summary: 'Depotauszüge und mehr',
    holds: 'Heutiger Bestand',
    plans: 'Sparpläne und Geschenke',
    otherEntries: 'Weitere Einträge',
    staleMessage:
      'Wurde der Fonds verschmolzen oder verkauft, tragen Sie ein, wohin das Geld ging.',
    checkAmount: 'Bitte prüfen: Lindling errechnet für diesen Tag jetzt %{value}.',
  },
  transactionAction: {
    statement: 'Mit Auszug abgleichen',
    opening_balance: 'Anfangs\u00ADbestand eintragen',
    withdrawal: 'Entnahme eintragen',
    fund_switch: 'Fonds\u00ADwechsel eintragen',
  },
  transactionEditor: {
    remove: 'Eintrag entfernen',
    removeTitle: 'Diesen Eintrag entfernen?',
    removeMessage: 'Die Zahlen werden dann ohne ihn berechnet.',
    worth: 'Wert am %{date}: %{value}.',
    presetHint:
      'Lindling errechnet für diesen Tag %{value}. Nehmen Sie den Betrag der Bank, wenn Sie ihn haben.',
    farFromValue:
      'Das weicht um mehr als 5\u00A0% von %{value} ab. Bitte prüfen Sie Betrag und Datum.',
    nothingHeld: 'An diesem Tag gab es keine Anteile dieses Fonds.',
    statementOnSameDay:
      'Ein Depotauszug nennt für das Ende dieses Tages noch Anteile. Wählen Sie einen späteren Tag, oder korrigieren Sie zuerst das Datum des Auszugs.',
  },
  statement: {
    date: 'Datum des Depotauszugs',
    units: 'Anteile laut Auszug',
    counted: 'Laut Lindling',
    stated: 'Laut Auszug',
    agrees: 'Die Zahlen stimmen überein.',
    more: '%{percentage} mehr Anteile.',
    fewer: '%{percentage} weniger Anteile.',
    nothingCounted: 'Lindling hat für diesen Tag keine Anteile gezählt.',
    smallDifference: 'Gebühren und die Uhrzeit des Kaufs erklären oft kleine Unterschiede.',
    countsOn: 'Ab diesem Tag rechnet Lindling mit dem Auszug weiter.',
    largeDifference:
      'Das ist ein großer Unterschied. Fehlt ein Sparplan, eine Entnahme oder ein Split? Oder wurden Komma und Punkt verwechselt?',
    split: 'Wurde der Fonds seither gesplittet?',
    splitDetail: 'Aus jedem Anteil im Auszug wären heute %{ratio} geworden.',
    noPrices:
      'Die Kurse dieses Fonds sind noch nicht geladen. Versuchen Sie es erneut, wenn Sie online sind.',
    dateTaken: 'Für diesen Tag gibt es schon einen Auszug dieses Fonds.',
    save: 'Auszug übernehmen',
    saveAnyway: 'Trotzdem übernehmen',
    incompleteCount:
      'Für einige frühere Einzahlungen gibt es keinen Kurs, ihre Anteile fehlen daher bei Lindling. Mit dem Auszug zählen sie als eingezahlt. Wurde der Fonds verschmolzen, tragen Sie stattdessen einen Fondswechsel ein.',
    soldOnSameDay: 'An diesem Tag wurden alle Anteile verkauft. Wählen Sie den Tag davor.',
    splitPending:
      'Bei diesem Fonds gab es gerade einen Split, und sein neuer Kurs fehlt noch. Versuchen Sie es in ein paar Tagen wieder.',
  },
  conflict: {
    title: 'Bitte zuerst prüfen',
    statement: 'Das passt nicht zum Auszug vom %{date} für %{name}.',
    withdrawal: 'Das passt nicht zur Entnahme vom %{date} für %{name}.',
    fund_switch: 'Das passt nicht zum Fonds\u00ADwechsel vom %{date} für %{name}.',
    falseGain:
      'Bis dieser Eintrag korrigiert oder entfernt ist, würden %{amount} zu Unrecht als Gewinn zählen.',
    falseLoss:
      'Bis dieser Eintrag korrigiert oder entfernt ist, würden %{amount} zu Unrecht als Verlust zählen.',
    saveAnyway: 'Trotzdem speichern',
    opening_balance: 'Das passt nicht zum Anfangsbestand vom %{date} für %{name}.',
  },
  unitsError: {
    missing: 'Bitte geben Sie die Zahl der Anteile ein.',
    negative: 'Bitte ohne Minus.',
    invalid: 'Bitte eine Zahl eingeben, etwa 38%{separator}1521.',
    ambiguous:
      'Das ist nicht eindeutig. Schreiben Sie „%{separator}“ vor den Nachkommastellen und Tausender ohne Trennzeichen.',
    too_large: 'Möglich sind höchstens %{limit} Anteile.',
  },
  openingBalance: {
    title: 'Anfangs\u00ADbestand',
    message: 'Beginnen Sie mit einem Depotauszug, statt alles Frühere einzutragen.',
    paidIn: 'Bisher eingezahlt',
    recorded: 'Die ganze Summe, einschließlich der %{amount}, die hier schon eingetragen sind.',
    nothingMissing:
      'Hier sind schon %{amount} eingetragen. Wenn keine Einzahlung fehlt, wählen Sie stattdessen „Mit Auszug abgleichen“.',
  },
  withdrawal: {
    title: 'Entnahme',
    source: 'Aus dem Fonds',
    extent: 'Wie viel',
    part: 'Ein Betrag',
    everything: 'Alles',
    amount: 'Entnommener Betrag',
    notePlaceholder: 'z. B. Fahrrad',
    tooLarge:
      'Der Fonds war an diesem Tag nur %{value} wert. Wurde alles entnommen, wählen Sie „Alles“.',
    restorePlans: {
      one: 'Sparplan ohne Ende weiterlaufen lassen',
      other: 'Sparpläne ohne Ende weiterlaufen lassen',
    },
    endPlans: { one: 'Auch den Sparplan beenden', other: 'Auch die Sparpläne beenden' },
    save: 'Entnahme speichern',
  },
  fundSwitch: {
    title: 'Fondswechsel',
    message: 'Bei Verkauf oder Verschmelzung: Alle Anteile des alten Fonds gehen in den neuen.',
    source: 'Alter Fonds',
    target: 'Neuer Fonds',
    amount: 'Umgeschichteter Betrag',
    sameFund: 'Wählen Sie einen anderen Fonds als den alten.',
    restorePlans: {
      one: 'Sparplan auf den alten Fonds zurückstellen',
      other: 'Sparpläne auf den alten Fonds zurückstellen',
    },
    movePlans: { one: 'Auch den Sparplan umstellen', other: 'Auch die Sparpläne umstellen' },
    save: 'Wechsel speichern',
  },
};
