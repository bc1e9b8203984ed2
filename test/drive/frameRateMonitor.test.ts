import { createFrameRateMonitor } from '../../src/drive/frameRateMonitor';

function countReports(deltasMs: number[]): number {
  const onSlow = jest.fn();
  deltasMs.forEach(createFrameRateMonitor(onSlow));
  return onSlow.mock.calls.length;
}

test('3 s at 30 frames a second is reported', () => {
  expect(countReports(Array(90).fill(33))).toBe(1);
});

test('ten long stalls among smooth frames are not reported', () => {
  expect(countReports([...Array(10).fill(500), ...Array(170).fill(17)])).toBe(0);
});
