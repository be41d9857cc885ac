import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import type { ImportPreview } from '@/domain/portfolio/import-rules';

import type { DifferenceContext } from './difference-text';

export function useDifferenceContext({ incoming, stored }: ImportPreview): DifferenceContext {
  const securityNames = { ...stored?.securityNames, ...incoming.securityNames };
  return { ...usePlanTextContext(incoming.currency), securityNames };
}
