export const settingsTexts = {
  settings: {
    title: 'Settings',
    appearance: 'Appearance',
    prices: 'Prices',
    refresh: 'Refresh prices now',
    refreshProgress: 'Loading %{current} of %{total}…',
    upToDate: 'Up to date: %{date}',
    noPricesNeeded: 'There are no prices to load yet.',
    oncePerDay: 'Checked today. New prices come once a day.',
    tryLater: 'Please try again later.',
    family: 'For the family',
    editMode: 'Edit mode',
    editModeOnDetail: 'On until you leave the app for 5 minutes',
    editModeOffDetail: 'To change a received portfolio',
    needsPin: 'Asks for the PIN',
    editLock: 'Edit lock',
    lockOn: 'On',
    lockOff: 'Protect changes with a PIN',
    changePin: 'Change PIN',
    about: 'About',
    portfolios: 'All portfolios',
  },
  theme: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  pin: {
    enter: 'Enter the PIN',
    choose: 'Choose a new PIN',
    repeat: 'Repeat the new PIN',
    purpose: 'Four digits that protect the plans from changes.',
    mismatch: 'The two PINs differ. Start again.',
    wrong: {
      one: 'Wrong PIN. 1 try left.',
      other: 'Wrong PIN. %{count} tries left.',
    },
    lockout: {
      one: 'Too many wrong tries.\nWait 1 second.',
      other: 'Too many wrong tries.\nWait %{count} seconds.',
    },
    progress: '%{entered} of %{total} digits entered',
    backspace: 'Delete last digit',
    forgot: 'Forgot the PIN?',
  },
  forgotPin: {
    intro:
      'Nobody can look the PIN up. Installing the app again removes it, along with the portfolios.',
    step1: 'First, save a backup',
    step1Detail: 'Send the file to yourself or keep it in your files. It holds no PIN.',
    step2: 'Install Lindling again',
    step2Detail: 'Delete the app, then get it from your app store.',
    step3: 'Restore the backup',
    step3Detail: 'Tap “Scan a code”, then “Restore a backup”.',
  },
  lock: {
    readOnlyTitle: 'For viewing only',
    readOnlyMessage: 'To change a portfolio that you received, turn on edit mode in Settings.',
  },
  about: {
    title: 'About and disclaimer',
    version: 'Version %{version}',
    disclaimer: 'An overview, not a bank statement',
    disclaimerDetail:
      'Lindling is not linked to a bank or broker. Its figures may differ from real statements. Prices carry no guarantee, and nothing here is investment advice.',
    calculation: 'How the figures are worked out',
    purchases: 'Purchases',
    purchasesDetail:
      'Each payment, less any fee, buys units of the fund at that day’s closing price. On weekends and holidays, the next trading day counts. After a comparison with a statement, its units count.',
    value: 'Current value',
    valueDetail:
      'All units at the latest closing price. A fund in another currency is converted at the day’s exchange rate.',
    gain: 'Gain or loss',
    gainDetail: 'The current value, plus what was taken out, minus everything that was paid in.',
    distributions: 'Payouts',
    distributionsDetail:
      'Some funds pay money out. It is shown separately, or buys more units if the plan says so. Both are before tax.',
    notIncluded: 'Not included',
    notIncludedDetail: 'Taxes, and any fee or sale that your family has not entered.',
    privacy: 'What leaves this device',
    priceRequests: 'Price requests',
    priceRequestsDetail:
      'Yahoo Finance receives the text in the fund search when you press Search, the tickers or ISINs of the funds that you choose or receive, currency pairs, the period and the app’s name. Like any website, it sees this device’s internet address. It never receives the names or amounts in your plans.',
    sharing: 'What you send yourself',
    sharingDetail:
      'A file, code, link or backup holds names, birth dates, funds, amounts, dates, occasions and random identifiers for its version, and is not encrypted. Like a printed page, it goes only where you send it.',
    nothingElse: 'Nothing else',
    nothingElseDetail:
      'Lindling has no account, server, advertising or tracking. Its data is not part of your device’s cloud backup, so share your portfolios or save a backup in Settings.',
  },
  ownership: {
    title: 'Do you look after these savings too?',
    message:
      '“%{name}” was sent to this device. If you are a parent, make it your own: you can then change it and share it.',
    confirm: 'Yes, make it mine',
    forward: 'No, only pass it on',
    release: 'Only view it on this device',
    releaseMessage:
      'The Edit button goes, and updates from the family need no PIN. Edit mode in Settings brings it back.',
    releaseConfirm: 'Only view it',
  },
};
