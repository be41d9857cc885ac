export const transactionTexts = {
  grandchildEditor: {
    summary: 'Statements and more',
    holds: 'Holds today',
    plans: 'Plans and gifts',
    otherEntries: 'Other entries',
    staleMessage: 'If the fund was merged or sold, enter where the money went.',
    checkAmount: 'Please check: Lindling now counts %{value} for that day.',
  },
  transactionAction: {
    statement: 'Compare with a statement',
    opening_balance: 'Enter an opening balance',
    withdrawal: 'Enter a withdrawal',
    fund_switch: 'Enter a change of fund',
  },
  transactionEditor: {
    remove: 'Remove this entry',
    removeTitle: 'Remove this entry?',
    removeMessage: 'The figures are then worked out without it.',
    worth: 'Worth %{value} on %{date}.',
    presetHint: 'Lindling counts %{value} for that day. Use the bank’s amount if you have it.',
    farFromValue: 'This is more than 5% away from %{value}. Check the amount and the date.',
    nothingHeld: 'There were no units of this fund on that day.',
    statementOnSameDay:
      'A statement counts units at the end of that day. Choose a later day, or correct the statement’s date first.',
  },
  statement: {
    date: 'Date of the statement',
    units: 'Units on the statement',
    counted: 'Lindling counted',
    stated: 'The statement',
    agrees: 'The counts agree.',
    more: '%{percentage} more units.',
    fewer: '%{percentage} fewer units.',
    nothingCounted: 'Lindling counted no units for that day.',
    smallDifference: 'Fees and the time of day often explain a small difference.',
    countsOn: 'From this date, Lindling counts on from the statement.',
    largeDifference:
      'That is a large difference. Is a plan, a withdrawal or a split missing? Or was a comma or point misread?',
    split: 'Has the fund been split since?',
    splitDetail: 'Each unit on the statement would be %{ratio} today.',
    noPrices: 'The prices of this fund have not loaded yet. Try again when you are online.',
    dateTaken: 'This fund already has a statement for that day.',
    save: 'Use the statement',
    saveAnyway: 'Use it anyway',
    incompleteCount:
      'Some payments before this date have no price, so Lindling’s count lacks their units. With the statement, they count as paid in. If the fund was merged, enter a change of fund instead.',
    soldOnSameDay: 'All units were sold on that day. Choose the day before.',
    splitPending:
      'This fund has just been split, and its new price has not arrived yet. Try again in a few days.',
  },
  transactionConflict: {
    statement:
      'The statement of %{date} for %{name} would have no payment before it, and its units would count as gain.',
    withdrawal:
      'The withdrawal of %{date} for %{name} would have no payment before it, and would count as gain.',
    fund_switch:
      'The change of fund of %{date} for %{name} would have no payment before it, and would count as gain.',
    counted_twice:
      'The opening balance for %{name} already includes what was paid in until %{date}. A plan would count that twice.',
  },
  conflictRemedy: {
    unfunded:
      'Remove that entry first: in the portfolio, tap %{name} and look under “Other entries”.',
    counted_twice: 'Choose a later start, or remove the opening balance first.',
    combination: 'Change one of your choices.',
  },
  unitsError: {
    missing: 'Enter the number of units.',
    negative: 'Leave out the minus.',
    invalid: 'Enter a number, such as 38%{separator}1521.',
    ambiguous:
      'This could mean two numbers. Use “%{separator}” before decimals, and no thousands separator.',
    too_large: 'Enter at most %{limit} units.',
  },
  openingBalance: {
    title: 'Opening balance',
    message: 'Start from a statement instead of entering the whole past.',
    paidIn: 'Paid in so far',
    recorded: 'Leave out the %{amount} that the plans here already record up to that day.',
  },
  withdrawal: {
    title: 'Withdrawal',
    source: 'From the fund',
    extent: 'How much',
    part: 'An amount',
    everything: 'Everything',
    amount: 'Amount taken out',
    notePlaceholder: 'e.g. Bicycle',
    tooLarge:
      'The fund was worth only %{value} on that day. If all of it was taken out, choose “Everything”.',
    restorePlans: {
      one: 'Let the plan go on, without an end',
      other: 'Let the plans go on, without an end',
    },
    endPlans: { one: 'End the plan too', other: 'End the plans too' },
    save: 'Save the withdrawal',
  },
  fundSwitch: {
    title: 'Change of fund',
    message: 'For a sale or a merger: all units of the old fund go into the new one.',
    source: 'Old fund',
    target: 'New fund',
    amount: 'Amount that moved',
    sameFund: 'Choose another fund than the old one.',
    restorePlans: {
      one: 'Move the plan back to the old fund',
      other: 'Move the plans back to the old fund',
    },
    movePlans: { one: 'Move the plan too', other: 'Move the plans too' },
    save: 'Save the change of fund',
  },
};
