import { act, fireEvent, screen } from '@testing-library/react-native';

import { getFineRule } from '../../src/content/fineRules';
import { getLookAlikes } from '../../src/content/lookAlikes';
import { getSign } from '../../src/content/signs';
import { createFakeServices } from '../fakes/fakeServices';
import { flushUpdates, getControl, pressControls, queryControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

async function openHandbook({ learnedIds = [] as string[] } = {}) {
  const services = await createFakeServices();
  await services.storage.setSignsLearned(learnedIds, services.clock.getNowMs());
  await renderApp(services);
  await pressControls('Handbook');
}

async function enterQuery(query: string) {
  fireEvent.changeText(getControl('Search code or name'), query);
  await flushUpdates();
}

async function openSign(code: string) {
  await openHandbook();
  await enterQuery(code);
  await pressControls(code);
}

describe('the list', () => {
  test('shows the selected group only', async () => {
    await openHandbook();

    await pressControls('Warning');

    expect(getControl('W.201a')).toBeOnTheScreen();
    expect(queryControl('P.101')).toBeNull();
  });

  test.each([
    { filter: 'Learned', shownCode: 'P.102', hiddenCode: 'P.101' },
    { filter: 'Not learned', shownCode: 'P.101', hiddenCode: 'P.102' },
  ])('$filter shows $shownCode and hides $hiddenCode', async ({ filter, shownCode, hiddenCode }) => {
    await openHandbook({ learnedIds: ['p102'] });

    fireEvent.press(screen.getByText(filter));
    await flushUpdates();

    expect(getControl(shownCode)).toBeOnTheScreen();
    expect(queryControl(hiddenCode)).toBeNull();
  });

  test('a search without accents finds a sign outside the selected group', async () => {
    await openHandbook();

    await enterQuery('gia suc');

    expect(getControl('W.230')).toBeOnTheScreen();
  });

  test('Cancel returns from a search without results to the group', async () => {
    await openHandbook();
    await enterQuery('xyz');
    expect(screen.getByText('No signs found')).toBeOnTheScreen();

    await pressControls('Cancel');

    expect(getControl('P.101')).toBeOnTheScreen();
    expect(getControl('Search code or name')).toHaveDisplayValue('');
  });
});

describe('sign detail', () => {
  test('shows the meaning, the response and each fine with its decree reference', async () => {
    const { meaningVi, responseVi, fineIds } = getSign('p102');

    await openSign('P.102');

    const decreeRefs = fineIds.map((fineId) => getFineRule(fineId).decreeRef);
    for (const text of [meaningVi, responseVi, '18.000.000–20.000.000 ₫', ...decreeRefs]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows five fines until all are requested', async () => {
    const fineCount = getSign('ie452').fineIds.length;
    await openSign('IE.452');
    expect(screen.getAllByText(/NĐ-CP/)).toHaveLength(5);

    await pressControls(`Show all ${fineCount} fines`);

    expect(screen.getAllByText(/NĐ-CP/)).toHaveLength(fineCount);
  });

  test('a second press removes the learned mark', async () => {
    await openHandbook({ learnedIds: ['p102'] });

    await pressControls('P.102', 'Mark as learned', 'Back');

    expect(screen.getByText('0/379 learned')).toBeOnTheScreen();
  });

  test('a look-alike states the difference and opens its own detail', async () => {
    const { sign, differenceVi } = getLookAlikes('p130').find((lookAlike) => lookAlike.sign.id === 'p131a')!;
    await openSign('P.130');
    expect(screen.getByText(differenceVi)).toBeOnTheScreen();

    await pressControls('P.131a');

    expect(screen.getByText(sign.meaningVi)).toBeOnTheScreen();
  });

  test('a double tap on a look-alike opens one detail', async () => {
    await openSign('P.130');
    const card = getControl('P.131a');

    await act(async () => {
      fireEvent.press(card);
      fireEvent.press(card);
    });
    await pressControls('Back');

    expect(screen.getByText(getSign('p130').meaningVi)).toBeOnTheScreen();
  });
});
