import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions, Modal } from 'react-native';

import { AppProviders } from '@/bootstrap/app-providers';

import { isCatalogQuery } from './security-queries';
import { createDevice, setToday, TODAY } from './test-device';

const TWO_FRAMES_MS = 32;

const appStateListeners = new Set();
let runningApp;

beforeEach(() => {
  runningApp = undefined;
  setToday(TODAY);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs `action`, then lets promises, effects and due timers finish. */
export async function runAndSettle(action, elapsedMs = TWO_FRAMES_MS) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

export function advanceTime(elapsedMs) {
  return runAndSettle(() => {}, elapsedMs);
}

export function setWindowWidth(width) {
  return runAndSettle(() =>
    Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } }),
  );
}

/** Ends the running app, then starts the real router and screens on `device`. */
export async function launchApp(
  device = createDevice(),
  { url = '/', locale = 'en-IE', currency = 'EUR', width = 390 } = {},
) {
  runningApp?.view.unmount();
  const [languageCode, regionCode] = locale.split('-');
  useLocales.mockReturnValue([{ languageCode, regionCode, currencyCode: currency }]);
  await setWindowWidth(width);
  const view = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={device}>{children}</AppProviders>,
  });
  runningApp = { view, device };
  await advanceTime(TWO_FRAMES_MS);
  return device;
}

export function openUrl(url) {
  return runAndSettle(() => router.navigate(url));
}

export function pressSystemBack() {
  return runAndSettle(() => router.back());
}

export function setAppState(appState) {
  return runAndSettle(() => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Finds a control by its accessibility label, or else by its text. An open sheet blocks the rest. */
function getControl(name) {
  const scope = within(
    screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible) ?? screen.UNSAFE_root,
  );
  return (
    scope.queryAllByLabelText(name).find(({ props }) => props.onClick) ??
    scope.getAllByText(name).at(-1)
  );
}

export function press(name) {
  const control = getControl(name);
  return runAndSettle(() => fireEvent.press(control));
}

export async function pressTwice(name) {
  const control = getControl(name);
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime(TWO_FRAMES_MS);
}

function getTextInput(label) {
  return screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
}

export function typeText(label, text) {
  return runAndSettle(() => fireEvent.changeText(getTextInput(label), text));
}

export function blurField(label) {
  return runAndSettle(() => fireEvent(getTextInput(label), 'blur'));
}

export async function pickDate(label, date) {
  await press(new RegExp(`^${label}.*: `));
  const { onChange, onClose } = screen.UNSAFE_getByType(runningApp.device.datePicker.Picker).props;
  await runAndSettle(() => {
    onChange(date);
    onClose();
  });
}

export function getViewfinder() {
  return screen.UNSAFE_getByType(runningApp.device.scanner.Viewfinder).props;
}

export function scanCode(text) {
  return runAndSettle(() => getViewfinder().onScan(text));
}

export async function enterPin(digits) {
  for (const digit of digits) await press(digit);
}

export async function typeSecurityQuery(query) {
  await press(/^(Fund|New fund): /);
  await typeText('Name, ISIN, WKN or ticker', query);
}

/** Chooses the first match: a bundled one, or else one of the provider's. Without any, the search stays open. */
export async function searchSecurity(query) {
  await typeSecurityQuery(query);
  const isBundled = isCatalogQuery(query);
  if (!isBundled) await press('Search all funds');
  const list = screen.queryByTestId(isBundled ? 'catalog-matches' : 'search-results');
  if (list) await runAndSettle(() => fireEvent.press(within(list).getAllByRole('button')[0]));
}

/** `monthText` is as the field shows it, such as "March 2027". */
export async function pickMonth(label, monthText) {
  await press(new RegExp(`^${label}: `));
  await press(/^Year: /);
  await press(monthText.slice(-4));
  await press(monthText);
}
