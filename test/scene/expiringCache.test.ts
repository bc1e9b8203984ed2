import times from 'lodash/times';

import { createExpiringCache } from '../../src/scene/graphics/expiringCache';

function createCache() {
  const createValue = jest.fn((key: string) => key.toUpperCase());
  const disposeValue = jest.fn();
  return {
    cache: createExpiringCache({ maxIdleSweepCount: 2, createValue, disposeValue }),
    createValue,
    disposeValue,
  };
}

test('creates a value once while it is in use', () => {
  const { cache, createValue } = createCache();

  times(5, () => {
    cache.get('sign');
    times(2, cache.sweep);
  });

  expect(createValue).toHaveBeenCalledTimes(1);
});

test('disposes a value on the third sweep without use', () => {
  const { cache, disposeValue } = createCache();
  cache.get('sign');

  times(3, cache.sweep);

  expect(disposeValue.mock.calls).toEqual([['SIGN']]);
});
