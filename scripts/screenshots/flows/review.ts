import { getOneLineMeaning, SIGNS } from '../../../src/content/signs';
import type { Flow, PreviewDriver } from '../previewDriver';

const QUESTION_COUNT = 15;

async function answerQuestion({ page }: PreviewDriver, { isCorrect }: { isCorrect: boolean }) {
  for (const option of await page.getByRole('list').getByRole('button').all()) {
    const name = await option.getAttribute('aria-label');
    const meanings = SIGNS.filter(({ shortNameVi }) => shortNameVi === name).map(getOneLineMeaning);
    const matchCounts = await Promise.all(
      meanings.map((text) => page.getByText(text).or(page.getByAltText(text)).count()),
    );
    if (matchCounts.some((count) => count > 0) === isCorrect) return option.click();
  }
  throw new Error(`No option satisfies isCorrect = ${isCorrect}`);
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
