import { expect, test } from '@playwright/test';
import countBy from 'lodash/countBy';
import max from 'lodash/max';
import mean from 'lodash/mean';

import { createI18n } from '../../src/i18n/createI18n';
import { createLawfulDriver } from '../drivers/drivers';
import { waitForDrive } from './browserAutopilot';

declare global {
  interface Window {
    commitTimestampsMs: number[];
  }
}

/** Runs in the page. React reports each commit to the hook of its DevTools, in production builds too. */
function recordCommits(): void {
  window.commitTimestampsMs = [];
  Object.assign(window, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitTimestampsMs.push(window.manualFrames.getTimestampMs()),
    },
  });
}

test('React commits at most 10 times a second through acceleration, a red light and a question', async ({
  page,
}) => {
  await page.addInitScript(recordCommits);
  await page.goto('/?language=en&seed=1&frames=manual');
  await page.getByRole('button', { name: 'Start driving' }).tap();
  const { driveWith } = await waitForDrive(page, createI18n('en').t, { mode: 'level', levelId: 1 });

  await driveWith(createLawfulDriver(), { until: ({ answers, quiz }) => answers.length > 0 && !quiz });

  const timestampsMs = await page.evaluate(() =>
    window.commitTimestampsMs.filter((timestampMs) => timestampMs > 0),
  );
  const commitCounts = Object.values(countBy(timestampsMs, (timestampMs) => Math.floor(timestampMs / 1000)));
  console.log(`Commits a second: mean ${mean(commitCounts).toFixed(1)}, maximum ${max(commitCounts)}`);
  expect(max(commitCounts)).toBeLessThanOrEqual(10);
});
