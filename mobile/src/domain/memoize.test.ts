import { memoize } from './memoize';

test('computes a result once, a null result included', () => {
  const compute = jest.fn(() => null);
  const getResult = memoize(compute);

  const results = [getResult('a'), getResult('a')];

  expect(results).toEqual([null, null]);
  expect(compute).toHaveBeenCalledTimes(1);
});

test('evicts results at maxEntryCount', () => {
  const compute = jest.fn((key) => key.toUpperCase());
  const getResult = memoize(compute, 2);

  const results = ['a', 'b', 'c', 'a'].map(getResult);

  expect(results).toEqual(['A', 'B', 'C', 'A']);
  expect(compute).toHaveBeenCalledTimes(4);
});
