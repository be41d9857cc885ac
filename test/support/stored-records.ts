import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const TEST_PIN = '1234';

export function hashSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}

export function serializeRecord(data, version = 1) {
  return JSON.stringify({ version, data });
}

/** Returns the storage entries of a device that has `portfolios`, and TEST_PIN if `isLockOn`. */
export function buildStorageEntries({ portfolios = [], isLockOn = false }) {
  const entries = Object.fromEntries(
    portfolios.map((portfolio) => [`portfolio:${portfolio.id}`, serializeRecord(portfolio, 2)]),
  );
  if (isLockOn) {
    const pin = { salt: 'salt', hash: hashSha256(`salt:${TEST_PIN}`) };
    entries.settings = serializeRecord({
      theme: 'system',
      pin,
      failedPinCount: 0,
      lockedUntil: null,
      acknowledgedKeys: [],
    });
  }
  return entries;
}

/** The fixtures are what version 1.0.0 wrote. They must never be regenerated. */
export function readVersion1Fixture(fileName) {
  return readFileSync(`test/fixtures/version-1/${fileName}`, 'utf8');
}
