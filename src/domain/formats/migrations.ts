import { migrateVersion1 } from './version-1';
import { portfolioSchema, type Portfolio } from '../portfolio/portfolio';

/** The entry at index n migrates a portfolio from version n + 1 to the next. */
const MIGRATIONS = [migrateVersion1];

/** The version in which storage, share links and backups write a portfolio. */
export const PORTFOLIO_VERSION = MIGRATIONS.length + 1;

/** Returns undefined unless `data` is a valid portfolio of `fromVersion`. */
export function migratePortfolio(data: unknown, fromVersion: number): Portfolio | undefined {
  const migrated = MIGRATIONS.slice(fromVersion - 1).reduce(
    (current, migrate) => migrate(current),
    data,
  );
  return portfolioSchema.safeParse(migrated).data;
}
