import { comparePortfolios } from './import-rules';
import type { Portfolio } from './portfolio';
import { getRevision } from './version-vector';
import { groupItems } from '../util/collections';

/** A second row with the `shareId` of `current`. It is superseded when it has no edits of its own. */
export type Duplicate = { current: Portfolio; duplicate: Portfolio; isSuperseded: boolean };

/** An import while a row is unreadable leaves two rows with one `shareId` once it reads again. */
export function listDuplicates(portfolios: Portfolio[]): Duplicate[] {
  return [...groupItems(portfolios, ({ shareId }) => shareId).values()].flatMap((group) => {
    const [current, ...duplicates] = group.sort(
      (left, right) =>
        getRevision(right) - getRevision(left) || right.updatedAt.localeCompare(left.updatedAt),
    ) as [Portfolio, ...Portfolio[]];
    return duplicates.map((duplicate) => ({
      current,
      duplicate,
      isSuperseded: comparePortfolios(duplicate, current).relation !== 'conflict',
    }));
  });
}
