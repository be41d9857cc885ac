import { toIsoDate } from '@/domain/util/iso-date';
import { createYahooPriceSource } from '@/market-data/yahoo/yahoo-price-source';

import { runLiveChecks } from './live-checks';

void runLiveChecks(createYahooPriceSource(fetch), toIsoDate(new Date())).then((results) => {
  for (const { line } of results) process.stdout.write(`${line}\n`);
  process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
});
