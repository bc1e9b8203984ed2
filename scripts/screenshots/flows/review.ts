import escapeRegExp from 'lodash/escapeRegExp';

import { getOneLineMeaning, SIGNS } from '../../../src/content/signs';
import type { Flow, PreviewDriver } from '../previewDriver';

const QUESTION_COUNT = 15;
const MEANING_PATTERN = new RegExp(SIGNS.map((sign) => escapeRegExp(getOneLineMeaning(sign))).join('|'));

/** Both kinds of question expose the sign's meaning: as text, or as the picture's label. */
async function answerQuestion({ page }: PreviewDriver, { isCorrect }: { isCorrect: boolean }) {
  const subject = page.getByText(MEANING_PATTERN).or(page.getByAltText(MEANING_PATTERN)).first();
  const meaning = await subject.evaluate((element) => element.getAttribute('alt') ?? element.textContent);
  const correctNames = SIGNS.filter((sign) => getOneLineMeaning(sign) === meaning).map(
    (sign) => sign.shortNameVi,
  );
  for (const option of await page.getByRole('list').getByRole('button').all()) {
    if (correctNames.includes((await option.getAttribute('aria-label'))!) === isCorrect)
      return option.click();
  }
  throw new Error(`No option satisfies isCorrect = ${isCorrect} for meaning "${meaning}"`);
}

export const captureReview: Flow = async (driver) => {
  const { page, t, openPreview, pressControl, saveScreenshot } = driver;

  async function openReview(data: string) {
    await openPreview(`data=${data}`);
    await pressControl(t('common.tab.handbook'), 'tab');
    await pressControl(t('review.title'));
  }

  await openReview('complete');
  await saveScreenshot('review-empty');

  await openReview('sample');
  await saveScreenshot('review-picture');
  await answerQuestion(driver, { isCorrect: true });
  await saveScreenshot('review-picture-correct');
  await pressControl(t('review.next'));
  await saveScreenshot('review-meaning');
  await answerQuestion(driver, { isCorrect: false });
  await saveScreenshot('review-meaning-wrong');

  for (let answerCount = 2; answerCount < QUESTION_COUNT; answerCount++) {
    await pressControl(t('review.next'));
    await answerQuestion(driver, { isCorrect: true });
  }
  await pressControl(t('review.showSummary'));
  await saveScreenshot('review-summary');
  const markLearnedButton = page.getByRole('button').last();
  await markLearnedButton.click();
  await saveScreenshot('review-summary-marked');
};
