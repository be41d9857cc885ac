export const fundSearchTexts = {
  lookup: {
    label: 'ISIN or ticker',
    placeholder: 'From your statement',
    search: 'Search',
    searching: 'Searching…',
    knownFunds: 'Or choose a fund you already use',
    chooseListing: 'Several listings match. Choose one.',
    latestClose: 'Latest close %{price} on %{date}',
    notFound: 'Security not found',
    unreachable: 'The search did not get through',
    unreachableMessage: 'The price service could not be reached. Check the internet connection.',
    busy: 'The price service is busy',
    busyMessage: 'Please try again in a few minutes.',
  },
  notFoundHint: {
    isin: 'Check the ISIN, or try the fund’s ticker, such as VWCE.DE.',
    wkn: 'This looks like a WKN. Enter the ISIN instead: 12 characters, such as IE00BK5BQT80.',
    ticker: 'Check the spelling, or enter the 12-character ISIN from your statement.',
  },
};
