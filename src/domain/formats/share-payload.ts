import * as z from 'zod';

import { migratePortfolio, PORTFOLIO_VERSION } from './migrations';
import { packFields, unpackFields } from './payload-fields';
import { readVersion1Payload } from './version-1-payload';
import { getSharedFields, type Portfolio } from '../portfolio/portfolio';
import { getRevision } from '../portfolio/version-vector';
import { getLaterDate, isoDateSchema, type IsoDate } from '../util/iso-date';
import { MIN_DATE } from '../util/limits';
import type { Result } from '../util/result';

export type PayloadError = 'unreadable' | 'newer_version';

const headerSchema = z.looseObject({ v: z.int().min(1) });

export function buildSharePayload(portfolio: Portfolio, today: IsoDate): Record<string, unknown> {
  // A clock that was reset to 1970 must not make the link unreadable.
  const sharedAt = getLaterDate(today, MIN_DATE);
  return { v: PORTFOLIO_VERSION, ...packFields({ ...getSharedFields(portfolio), sharedAt }) };
}

/** The ids of the result are positional. Importing it assigns the ids of the receiving device. */
export function parseSharePayload(json: unknown): Result<Portfolio, PayloadError> {
  const payload = headerSchema.safeParse(json).data;
  if (!payload) return { ok: false, error: 'unreadable' };
  if (payload.v > PORTFOLIO_VERSION) return { ok: false, error: 'newer_version' };

  const fields = payload.v === 1 ? readVersion1Payload(payload) : unpackFields(payload);
  const date = isoDateSchema.safeParse(fields?.sharedAt).data;
  const deviceFields = { origin: 'imported', updatedAt: `${date}T00:00:00.000Z`, lastShare: null };
  const portfolio = migratePortfolio(
    { ...fields, id: fields?.shareId, ...deviceFields },
    payload.v,
  );
  if (!portfolio || !date) return { ok: false, error: 'unreadable' };
  return {
    ok: true,
    value: { ...portfolio, lastShare: { date, revision: getRevision(portfolio) } },
  };
}
