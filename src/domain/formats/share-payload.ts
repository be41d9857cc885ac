import * as z from 'zod';

import { migratePortfolio, PORTFOLIO_VERSION } from './migrations';
import { packFields, unpackFields } from './payload-fields';
import { readVersion1Payload } from './version-1-payload';
import type { Portfolio } from '../portfolio/portfolio';
import type { IsoDate } from '../util/iso-date';
import type { Result } from '../util/result';

export type PayloadError = 'unreadable' | 'newer_version';

const headerSchema = z.looseObject({ v: z.int().min(1) });

/** Carries every field of `portfolio` except those that describe the sending device. */
export function buildSharePayload(
  portfolio: Portfolio,
  sharedAt: IsoDate,
): Record<string, unknown> {
  const { origin, updatedAt, lastShare, ...sharedFields } = portfolio;
  return { v: PORTFOLIO_VERSION, ...packFields({ ...sharedFields, sharedAt }) };
}

/** The ids of the result are positional. Importing it assigns the ids of the receiving device. */
export function parseSharePayload(json: unknown): Result<Portfolio, PayloadError> {
  const payload = headerSchema.safeParse(json).data;
  if (!payload) return { ok: false, error: 'unreadable' };
  if (payload.v > PORTFOLIO_VERSION) return { ok: false, error: 'newer_version' };

  const fields = payload.v === 1 ? readVersion1Payload(payload) : unpackFields(payload);
  const data = fields && {
    ...fields,
    id: fields.shareId,
    origin: 'imported',
    updatedAt: `${fields.sharedAt}T00:00:00.000Z`,
    lastShare: { date: fields.sharedAt, revision: fields.revision },
  };
  const portfolio = migratePortfolio(data, payload.v);
  return portfolio ? { ok: true, value: portfolio } : { ok: false, error: 'unreadable' };
}
