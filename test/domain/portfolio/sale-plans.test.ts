import { listDetachedPlans, listMovablePlans, movePlan } from '@/domain/portfolio/sale-plans';

import {
  buildFundSwitch,
  buildGrandchild,
  buildMarketData,
  buildPlan,
} from '../../support/builders';

const fundSwitch = buildFundSwitch();
const closes = { '2026-05-15': 100 };
const staleMarket = buildMarketData({ closes, staleSince: '2026-05-15' });
const laterPlans = [buildPlan({ startDate: '2026-09-01' })];
const emma = buildGrandchild('Emma', laterPlans);

describe('plans that start after a switch', () => {
  it('can move when their security is stale', () => {
    expect(listMovablePlans(emma, fundSwitch, staleMarket)).toEqual(laterPlans);
  });

  it('stay when their security still trades', () => {
    expect(listMovablePlans(emma, fundSwitch, buildMarketData({ closes }))).toEqual([]);
  });

  it('are as before when their move is undone', () => {
    const plans = laterPlans.map((plan) =>
      movePlan(plan, { symbol: 'IQQH.DE', isin: null }, fundSwitch.date),
    );

    expect(listDetachedPlans({ ...emma, plans }, fundSwitch)).toEqual(laterPlans);
  });
});
