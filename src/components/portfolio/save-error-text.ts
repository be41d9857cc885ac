import {
  MAX_PAUSE_COUNT,
  MAX_PLAN_CHANGE_COUNT,
  MAX_TRANSACTION_COUNT,
  MAX_GRANDCHILD_COUNT,
  MAX_PLAN_COUNT,
  MAX_PORTFOLIO_COUNT,
  MAX_SECURITY_COUNT,
} from '@/domain/util/limits';
import type { Localization } from '@/lib/i18n/localization';
import type { SaveError } from '@/store/portfolio-store';

export const LIMITS: Partial<Record<SaveError, number>> = {
  portfolio_limit: MAX_PORTFOLIO_COUNT,
  grandchild_limit: MAX_GRANDCHILD_COUNT,
  plan_limit: MAX_PLAN_COUNT,
  security_limit: MAX_SECURITY_COUNT,
  plan_change_limit: MAX_PLAN_CHANGE_COUNT,
  pause_limit: MAX_PAUSE_COUNT,
  transaction_limit: MAX_TRANSACTION_COUNT,
};

export function describeSaveError(error: SaveError, { t, formatCount }: Localization): string {
  return t(`saveError.${error}`, { limit: formatCount(LIMITS[error] ?? 0) });
}
