import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeModules } from './support/native-modules';
import { launchProductionApp } from './support/production-app';
import { press, runAndSettle } from '../support/app-driver';
import { buildPortfolio } from '../support/builders';

const { open: openDialog } = nativeModules.RNCDatePicker;
const FIELD_LABEL = 'Start date: 10 June 2026';
const selection = { timestamp: new Date(2026, 2, 7, 23, 30).getTime(), utcOffset: 0 };

beforeEach(() =>
  launchProductionApp({
    url: 'lindling://edit/family/plans/new?grandchildId=emma',
    portfolios: [buildPortfolio()],
  }),
);

if (Platform.OS === 'android') {
  it('takes the day that the dialog returns', async () => {
    openDialog.mockResolvedValue({ action: 'dateSetAction', ...selection });

    await press(FIELD_LABEL);

    expect(screen.getByLabelText('Start date: 7 March 2026')).toBeOnTheScreen();
  });

  it.each([
    ['a cancel', async () => ({ action: 'dismissedAction' })],
    ['an error', () => Promise.reject(new Error('E_NO_ACTIVITY'))],
  ])('opens again after %s', async (_name, implementation) => {
    openDialog.mockImplementation(implementation);

    await press(FIELD_LABEL);
    await press(FIELD_LABEL);

    expect(openDialog).toHaveBeenCalledTimes(2);
  });

  it('reports a dialog that fails to open', async () => {
    openDialog.mockRejectedValue(new Error('E_NO_ACTIVITY'));

    await press(FIELD_LABEL);

    expect(screen.getByText(/The calendar did not open/)).toBeOnTheScreen();
  });
} else {
  it('takes the day that the wheels report', async () => {
    await press(FIELD_LABEL);

    await runAndSettle(() =>
      screen.UNSAFE_getByType('RNDateTimePicker').props.onChange({ nativeEvent: selection }),
    );

    expect(screen.getByLabelText('Start date: 7 March 2026')).toBeOnTheScreen();
  });
}
