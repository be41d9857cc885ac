import type { AppServices } from '@/services/app-services';

import { createFakePriceSource, type FakeProviderMode } from './fake-price-source';

/** The fake needs no network, so `mode` replaces the real connection state too. */
export function createFakeMarketServices(
  mode: FakeProviderMode,
): Pick<AppServices, 'priceSource' | 'network'> {
  return {
    priceSource: createFakePriceSource(() => mode),
    network: {
      checkIsOnline: () => Promise.resolve(mode !== 'offline'),
      subscribe: () => () => undefined,
    },
  };
}
