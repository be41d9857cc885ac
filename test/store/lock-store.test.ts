import { loadStores } from '../support/load-stores';
import { TEST_PIN } from '../support/stored-records';
import { createDevice, setToday } from '../support/test-device';

async function enterWrongPins(device, attemptCount) {
  const { lockStore } = await loadStores(device);
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await lockStore.getState().verifyPin('0000');
  return lockStore;
}

describe('the lockout', () => {
  it('rejects the right PIN', async () => {
    const lockStore = await enterWrongPins(createDevice({ isLockOn: true }), 5);

    expect(await lockStore.getState().verifyPin(TEST_PIN)).toBe(false);
  });

  it('counts wrong tries across a restart', async () => {
    const device = createDevice({ isLockOn: true });
    await enterWrongPins(device, 3);

    const lockStore = await enterWrongPins(device, 2);

    expect(lockStore.getState().lockoutSeconds).toBe(60);
  });

  it('counts from zero after the right PIN', async () => {
    const device = createDevice({ isLockOn: true });
    await (await enterWrongPins(device, 4)).getState().verifyPin(TEST_PIN);

    const lockStore = await enterWrongPins(device, 4);

    expect(lockStore.getState().lockoutSeconds).toBe(0);
  });

  it.each([
    ['20 seconds later', 20_000, 40],
    ['with the clock set back a day', -86_400_000, 60],
  ])('continues after a restart %s', async (_name, clockChangeMs, expectedSeconds) => {
    const device = createDevice({ isLockOn: true });
    await enterWrongPins(device, 5);
    jest.setSystemTime(Date.now() + clockChangeMs);

    const { lockStore } = await loadStores(device);

    expect(lockStore.getState().lockoutSeconds).toBe(expectedSeconds);
  });

  it('ends after 60 ticks although the clock is set back', async () => {
    const lockStore = await enterWrongPins(createDevice({ isLockOn: true }), 5);
    setToday('2020-01-01');

    for (let tick = 0; tick < 60; tick += 1) lockStore.getState().advanceLockout();

    expect(await lockStore.getState().verifyPin(TEST_PIN)).toBe(true);
  });
});

it('ends edit mode when the lock is turned on', async () => {
  const { lockStore, sessionStore } = await loadStores(createDevice());
  sessionStore.getState().startEditMode();

  await lockStore.getState().setPin('2468');

  expect(sessionStore.getState().isEditMode).toBe(false);
});

it('keeps the previous PIN when the new one cannot be written', async () => {
  const device = createDevice({ isLockOn: true });
  const { lockStore } = await loadStores(device);
  device.storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await lockStore.getState().setPin('2468');

  expect(await lockStore.getState().verifyPin(TEST_PIN)).toBe(true);
});
