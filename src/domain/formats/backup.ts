import * as z from 'zod';

import { parseJsonBytes } from './json';
import { migratePortfolio, PORTFOLIO_VERSION } from './migrations';
import type { Portfolio } from '../portfolio/portfolio';
import { listUnique } from '../util/collections';
import { isoDateSchema, type IsoDate } from '../util/iso-date';
import { MAX_BACKUP_BYTES, MAX_PORTFOLIO_COUNT } from '../util/limits';
import type { Result } from '../util/result';

const BACKUP_FORMAT = 'lindling-backup';

export type Backup = { createdOn: IsoDate; portfolios: Portfolio[] };

export type BackupError = 'backup_too_large' | 'not_a_backup' | 'newer_backup' | 'damaged_backup';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const backupSchema = z.object({
  createdOn: isoDateSchema,
  portfolios: z.array(z.unknown()).min(1).max(MAX_PORTFOLIO_COUNT),
});

export function parseBackup(bytes: Uint8Array): Result<Backup, BackupError> {
  if (bytes.length > MAX_BACKUP_BYTES) return { ok: false, error: 'backup_too_large' };
  const json = parseJsonBytes(bytes);
  const header = headerSchema.safeParse(json).data;
  if (!header) return { ok: false, error: 'not_a_backup' };
  if (header.version > PORTFOLIO_VERSION) return { ok: false, error: 'newer_backup' };
  const backup = backupSchema.safeParse(json).data;
  if (!backup) return { ok: false, error: 'damaged_backup' };

  const portfolios = backup.portfolios
    .flatMap((data) => migratePortfolio(data, header.version) ?? [])
    .map((portfolio) => ({ ...portfolio, isBackedUp: true }));
  const shareIds = listUnique(portfolios.map(({ shareId }) => shareId));
  if (shareIds.length < backup.portfolios.length) return { ok: false, error: 'damaged_backup' };
  return { ok: true, value: { createdOn: backup.createdOn, portfolios } };
}

/** Refuses to create a file that parseBackup would reject. */
export function serializeBackup(backup: Backup): Result<Uint8Array<ArrayBuffer>, BackupError> {
  const json = JSON.stringify({ format: BACKUP_FORMAT, version: PORTFOLIO_VERSION, ...backup });
  const bytes = new TextEncoder().encode(json);
  const parsed = parseBackup(bytes);
  return parsed.ok ? { ok: true, value: bytes } : parsed;
}
