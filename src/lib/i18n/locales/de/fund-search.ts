import type { fundSearchTexts as englishTexts } from '../en/fund-search';

export const fundSearchTexts: typeof englishTexts = {
  lookup: {
    label: 'ISIN oder Kürzel',
    placeholder: 'Laut Depotauszug',
    search: 'Suchen',
    searching: 'Wird gesucht …',
    knownFunds: 'Oder einen bisherigen Fonds wählen',
    chooseListing: 'Es gibt mehrere Treffer. Bitte wählen Sie einen.',
    latestClose: 'Schlusskurs %{price} am %{date}',
    notFound: 'Wertpapier nicht gefunden',
    unreachable: 'Die Suche hat nicht geklappt',
    unreachableMessage:
      'Der Kursdienst war nicht erreichbar. Bitte prüfen Sie die Internetverbindung.',
    busy: 'Der Kursdienst ist ausgelastet',
    busyMessage: 'Bitte versuchen Sie es in ein paar Minuten noch einmal.',
  },
  notFoundHint: {
    isin: 'Prüfen Sie die ISIN oder versuchen Sie es mit dem Kürzel des Fonds, etwa VWCE.DE.',
    wkn: 'Das sieht nach einer WKN aus. Geben Sie stattdessen die ISIN ein: 12 Zeichen, etwa IE00BK5BQT80.',
    ticker:
      'Prüfen Sie die Schreibweise oder geben Sie die 12-stellige ISIN aus Ihrem Depotauszug ein.',
  },
};
