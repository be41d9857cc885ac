import type { printTexts as englishTexts } from '../en/print';

export const printTexts: typeof englishTexts = {
  print: {
    title: 'Ein Blatt zum Drucken',
    rowsHint: 'Dazu kommt eine Zeile für jedes Jahr.',
    dedication: 'Ihre Widmung (wenn Sie mögen)',
    dedicationPlaceholder: 'Alles Liebe …',
    remainingLength: {
      zero: 'Mehr passt nicht auf das Blatt.',
      one: 'Noch Platz für 1 Zeichen',
      other: 'Noch Platz für %{count} Zeichen',
    },
    print: 'Drucken',
    sendPdf: 'Als PDF senden',
    printFailed: 'Das Drucken hat nicht geklappt. Bitte versuchen Sie es erneut.',
    sendFailed: 'Das Senden hat nicht geklappt. Bitte versuchen Sie es erneut.',
    discardTitle: 'Widmung verwerfen?',
    discardMessage: 'Lindling behält sie nicht, wenn Sie diese Seite verlassen.',
    discard: 'Verwerfen',
    keepEditing: 'Hier bleiben',
  },
  printedPage: {
    title: 'Für %{name}',
    sender: 'von %{name}',
    value: 'Wert',
    withdrawn: 'Entnommen',
    yearEndValue: 'Wert am Jahresende',
    withdrawal: '%{note}: %{amount} entnommen',
    otherWithdrawals: 'weitere %{amount} entnommen',
    occasion: '%{note}, %{amount}',
    occasions: { one: '1 Anlass, %{amount}', other: '%{count} Anlässe, %{amount}' },
    otherOccasions: { one: '1 weiterer, %{amount}', other: '%{count} weitere, %{amount}' },
    noPurchases: 'Jeder Baum fängt klein an. Noch gibt es keine Zahlen.',
    noPrices: 'Hier fehlen die Zahlen, weil noch keine Kurse vorliegen.',
  },
  printedFootnote: {
    asOf: 'Kurse vom %{date}; die letzte Zeile zeigt den Wert zu diesen Kursen.',
    uncounted: '%{amount} sind nicht mitgezählt, weil Kurse fehlen.',
    stale: 'Ein Teil des Werts beruht auf einem Kurs vom %{date}.',
    estimated: 'Der Wert ist teilweise geschätzt, weil frühere Kurse fehlen.',
    approximate: '≈ steht für einen ungefähren Wert.',
  },
};
