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
  transactionConflict: {
    statement:
      'Vor dem Depotauszug vom %{date} für %{name} gäbe es keine Einzahlung mehr, und seine Anteile würden als Gewinn zählen.',
    withdrawal:
      'Vor der Entnahme vom %{date} für %{name} gäbe es keine Einzahlung mehr, und sie würde als Gewinn zählen.',
    fund_switch:
      'Vor dem Fondswechsel vom %{date} für %{name} gäbe es keine Einzahlung mehr, und er würde als Gewinn zählen.',
    counted_twice:
      'Der Anfangsbestand für %{name} enthält schon, was bis zum %{date} eingezahlt wurde. Ein Sparplan würde das doppelt zählen.',
  },
  conflictRemedy: {
    unfunded:
      'Entfernen Sie zuerst diesen Eintrag: Tippen Sie im Depot auf %{name} und sehen Sie unter „Weitere Einträge“ nach.',
    counted_twice:
      'Wählen Sie einen späteren Beginn, oder entfernen Sie zuerst den Anfangsbestand.',
    combination: 'Ändern Sie eine Angabe.',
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
    recorded: 'Ohne die %{amount}, die die Sparpläne hier bis zu diesem Tag schon enthalten.',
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
