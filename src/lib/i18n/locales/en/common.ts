export const commonTexts = {
  common: {
    appName: 'Lindling',
    back: 'Back',
    cancel: 'Cancel',
    delete: 'Delete',
    done: 'Done',
    edit: 'Edit',
    ok: 'OK',
    save: 'Save',
    tryAgain: 'Try again',
    year: 'Year',
    and: '%{first} and %{last}',
    showMore: 'Show more',
    calendarFailed: 'The calendar did not open. Tap the date again.',
  },
  welcome: {
    title: 'Watch their savings\u00A0grow',
    subtitle: 'See what you have put aside for your grandchildren.',
    setUp: 'Set up for my parents',
    tryDemo: 'Try the demo',
    promise: 'No account. No ads. No tracking.',
  },
  demo: {
    banner: 'Demo',
    bannerDetail: 'Made-up figures',
    exit: 'Exit demo',
    exitShort: 'Exit',
    worldSecurity: 'World Equity ETF (sample)',
    foreignSecurity: 'Top 500 ETF (sample)',
    waterSecurity: 'Clean Water ETF (sample)',
    schoolNote: 'First day of school',
    birthdayNote: 'Birthday',
    christeningNote: 'Christening',
    bicycleNote: 'Bicycle',
  },
  storageFault: {
    portfolio_unreadable:
      'A saved portfolio could not be opened. It has not been deleted. Scan your family’s code again or restore a backup.',
    portfolio_newer_version:
      'A portfolio was saved by a newer version of Lindling. It is kept. Update the app to open it.',
    series_unreadable:
      'Some saved prices could not be read, so they are loaded again. Your plans are not affected.',
    series_write_failed:
      'New prices could not be saved for offline use. Free some space on this device.',
    settings_unreadable:
      'The settings could not be read and are back at their defaults. The edit lock is off.',
    settings_write_failed:
      'A setting could not be saved. Free some space on this device and try again.',
    portfolio_read_failed: 'A saved portfolio could not be read just now. It has not been deleted.',
  },
  errors: {
    notFoundTitle: 'This page does not exist',
    notFoundMessage: 'It may have been removed. Everything else is still there.',
    goToStart: 'Go to the start',
    renderTitle: 'Something went wrong',
    renderMessage: 'This screen could not be shown. Your entries are still saved.',
    loadTitle: 'Your data could not be opened',
    loadMessage: 'Nothing has been deleted. Try again, or restart this device.',
  },
};
