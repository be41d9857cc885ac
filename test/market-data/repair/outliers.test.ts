import { removeOutliers, withholdUnconfirmedClose } from '@/market-data/repair/outliers';

import { buildSeries, FUND, listCloses, repeatClose } from '../../support/price-series';

const gap = repeatClose(null, 30);

describe('removeOutliers', () => {
  it.each([
    ['drops a close far above both adjacent closes', [95, 128, 97], [95, 97]],
    ['drops a close far below both adjacent closes', [95, 70, 97], [95, 97]],
    ['keeps the close between two outliers', [95, 128, 96, 129, 97], [95, 96, 97]],
    ['keeps a one-day move below the factor 1.25', [100, 124, 100], [100, 124, 100]],
    ['keeps a lasting fall', [100, 60, 61], [100, 60, 61]],
    ['drops an outlier beside one gap', [100, ...gap, 60, 100], [100, 100]],
    ['keeps a close between two gaps', [100, ...gap, 60, ...gap, 100], [100, 60, 100]],
  ])('%s', (_name, closes, expectedCloses) => {
    expect(listCloses(removeOutliers(buildSeries(closes), FUND))).toEqual(expectedCloses);
  });

  it.each([
    ['keeps a move of 50%', 'leveraged_fund', [100, 150, 100], [100, 150, 100]],
    ['drops a move of 10%', 'currency', [1, 1.1, 1], [1, 1]],
  ])('%s for the instrument %s', (_name, instrument, closes, expectedCloses) => {
    expect(listCloses(removeOutliers(buildSeries(closes), { instrument }))).toEqual(expectedCloses);
  });
});

describe('withholdUnconfirmedClose', () => {
  it.each([
    ['withholds a latest close that is 34% higher', [99, 100, 134], [99, 100]],
    ['withholds a latest close in another currency after a gap', [100, ...gap, 18_000], [100]],
    ['keeps a fall of 30% once the next close confirms it', [100, 70, 71], [100, 70, 71]],
    ['keeps a latest fall of 12%', [99, 100, 88], [99, 100, 88]],
    ['keeps a latest rise of 50% across a gap', [100, ...gap, 150], [100, 150]],
  ])('%s', (_name, closes, expectedCloses) => {
    expect(listCloses(withholdUnconfirmedClose(buildSeries(closes), FUND))).toEqual(expectedCloses);
  });
});
