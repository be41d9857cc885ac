import { useI18n } from '@/lib/i18n/i18n-context';
import type { PlanTextContext } from '@/lib/plan-text';
import { useToday } from '@/store/hooks/store-hooks';

export function usePlanTextContext(currency: string): PlanTextContext {
  return { currency, today: useToday(), i18n: useI18n() };
}
