import { incrementVector } from '@/domain/portfolio/version-vector';

it('records the edit of a new editor in a full vector', () => {
  const fullVector = Object.fromEntries(
    Array.from({ length: 100 }, (_, index) => [`a${10_000 + index}`, 1]),
  );

  expect(incrementVector(fullVector, 'bbbbbb')).toMatchObject({ bbbbbb: 1 });
});
