import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { AccessibilityInfo } from 'react-native';

import { getOneLineMeaning, getSign, getSignsInGroup, SIGNS } from '../../src/content/signs';
import { createFakeServices } from '../fakes/fakeServices';
import { getControl, pressControls, queryControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const NO_ENTRY = getSign('p102');
const CATTLE = getSign('w230');

/** Every sign has one correct answer: long ago for `dueIds`, which fall due in that order, and today for the rest. */
async function openReview(dueIds: string[]) {
  const services = await createFakeServices();
  const now = dayjs(services.clock.getNowMs());
  for (const { id } of SIGNS) {
    const daysAgo = dueIds.includes(id) ? 60 - dueIds.indexOf(id) : 0;
    const answeredAt = now.subtract(daysAgo, 'day').valueOf();
    await services.storage.recordAnswer({ signId: id, chosenSignId: id, answeredAt }, null);
  }
  await renderApp(services);
  await pressControls('Handbook', 'Review');
  return services;
}

function findWrongOption(): string {
  const otherSigns = getSignsInGroup(NO_ENTRY.group).filter((sign) => sign !== NO_ENTRY);
  return otherSigns.map(({ shortNameVi }) => shortNameVi).find((name) => screen.queryByText(name))!;
}

test('a new learner gets 15 questions', async () => {
  await renderApp();

  await pressControls('Handbook', 'Review');

  expect(getControl('Question 1 of 15')).toBeOnTheScreen();
});

test('says so when no sign is due or new', async () => {
  await openReview([]);

  expect(screen.getByText('You are done for today')).toBeOnTheScreen();
});

test('a wrong answer marks the chosen option and the correct one', async () => {
  await openReview([NO_ENTRY.id]);
  const wrongOption = findWrongOption();

  await pressControls(wrongOption);

  expect(getControl(`${wrongOption}, your answer, wrong`)).toBeDisabled();
  expect(getControl(`${NO_ENTRY.shortNameVi}, correct answer`)).toBeDisabled();
});

test('a wrong answer shows and announces the explanation', async () => {
  await openReview([NO_ENTRY.id]);

  await pressControls(findWrongOption());

  expect(screen.getByText(`P.102 · ${NO_ENTRY.shortNameVi}`)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(`Not quite. ${NO_ENTRY.shortNameVi}`),
  );
});

test('the second question asks for the picture that fits a meaning', async () => {
  await openReview([NO_ENTRY.id, CATTLE.id]);

  await pressControls(NO_ENTRY.shortNameVi, 'Next question');

  expect(screen.getByText('Which sign means this?')).toBeOnTheScreen();
  expect(screen.getByText(getOneLineMeaning(CATTLE))).toBeOnTheScreen();
  expect(screen.queryByText(CATTLE.shortNameVi)).toBeNull();
});

test('an answer lowers the due count on Play, even if the review is closed early', async () => {
  await openReview([NO_ENTRY.id, CATTLE.id]);

  await pressControls(NO_ENTRY.shortNameVi, 'Close', 'Play');

  expect(screen.getByText('1 sign due for review')).toBeOnTheScreen();
});

describe('the summary after one wrong answer and one well-known sign', () => {
  beforeEach(async () => {
    await openReview([NO_ENTRY.id, CATTLE.id]);
    await pressControls(findWrongOption(), 'Next question', CATTLE.shortNameVi, 'See results');
  });

  test('marks nothing as learned by itself', async () => {
    expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();

    await pressControls('Done');

    expect(screen.getByText('0/379 learned')).toBeOnTheScreen();
  });

  test('marks only the well-known sign on request', async () => {
    await pressControls('Mark 1 sign as learned');

    expect(getControl(`W.230, ${CATTLE.nameVi}, Learned`)).toBeOnTheScreen();
    expect(queryControl(`P.102, ${NO_ENTRY.nameVi}, Learned`)).toBeNull();
  });
});
