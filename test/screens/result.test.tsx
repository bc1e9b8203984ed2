import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { getLevel } from '../../src/content/levels';
import type { RunSummary } from '../../src/drive/runSummary';
import { DataProvider } from '../../src/hooks/DataProvider';
import { LanguageProvider } from '../../src/i18n/LanguageProvider';
import type { RootStackParamList } from '../../src/navigation/routes';
import { ResultScreen } from '../../src/screens/result/ResultScreen';
import { createFakeServices } from '../fakes/fakeServices';
import { createMistake } from '../support/records';
import { renderApp } from '../support/renderApp';
import { speedForThreeSeconds, waitForDrive } from '../support/startDrive';

const SPEEDING_ROW_LABEL = /^Speeding .* Endless · Today/;
const FINISHED_LEVEL: RunSummary = {
  runId: 'run',
  request: { mode: 'level', levelId: 1 },
  outcome: 'finished',
  pointsLeft: 12,
  stars: 2,
  timeSec: 150,
  distanceM: getLevel(1).lengthM,
  quizAsked: 4,
  quizCorrect: 3,
  violationFree: false,
  isNewRecord: false,
  violations: [],
  signs: [],
};
const Stack = createNativeStackNavigator<RootStackParamList>();

/** Renders Result without driving to it. */
async function renderResult(fields: Partial<RunSummary>) {
  const summary = { ...FINISHED_LEVEL, ...fields };
  render(
    <DataProvider services={await createFakeServices()} renderFailure={() => null}>
      <LanguageProvider language="en">
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Result" component={ResultScreen} initialParams={{ summary }} />
          </Stack.Navigator>
        </NavigationContainer>
      </LanguageProvider>
    </DataProvider>,
  );
  await screen.findByText('Retry');
}

/** Opens the list of a run with one speeding mistake. An earlier run has a red-light mistake. */
async function openRunMistakes() {
  const services = await createFakeServices();
  await services.storage.addMistake(createMistake({ runId: 'earlier-run', fineRuleId: 'runningRedLight' }));
  await renderApp(services);
  fireEvent.press(screen.getByText('Endless'));
  fireEvent.press(await screen.findByText('Start'));
  const drive = await waitForDrive(services, { mode: 'endless' });
  await speedForThreeSeconds(drive);
  await drive.tapButton('Pause');
  fireEvent.press(screen.getByText('Quit'));
  fireEvent.press(await screen.findByText('Review mistakes'));
}

async function deleteSpeedingMistake() {
  const row = await screen.findByLabelText(SPEEDING_ROW_LABEL);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('"Review mistakes" on Result lists the mistakes of that run only', async () => {
  await openRunMistakes();

  expect(await screen.findByLabelText(SPEEDING_ROW_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText('Running a red light')).toBeNull();
});

test("deleting the last mistake of a run shows the list's empty state", async () => {
  await openRunMistakes();

  await deleteSpeedingMistake();

  expect(await screen.findByText('No mistakes left')).toBeOnTheScreen();
});

test('a violation on Result whose mistake was deleted opens "Mistake not found"', async () => {
  await openRunMistakes();
  await deleteSpeedingMistake();
  fireEvent.press(screen.getByLabelText('Back'));

  fireEvent.press(await screen.findByText(/^Speeding /));

  expect(await screen.findByText('Mistake not found')).toBeOnTheScreen();
});

test('a suspension shows 0 points left without a deduction', async () => {
  const violations = [createMistake({ fineRuleId: 'runningRailCrossingSignal' })];

  await renderResult({ outcome: 'pointsLost', pointsLeft: 0, violations });

  expect(screen.getByLabelText('0/12 points left')).toBeOnTheScreen();
  expect(screen.queryByText(/deduct|−/)).toBeNull();
});

test('the total fine sums the violations', async () => {
  const violations = ['speedingFrom10To20', 'notStoppingAtStopSign'].map((fineRuleId) =>
    createMistake({ fineRuleId }),
  );

  await renderResult({ violations });

  expect(screen.getByText('4.400.000–6.600.000 ₫')).toBeOnTheScreen();
});

test('a timeout shows the distance to the finish', async () => {
  await renderResult({ outcome: 'timeout', distanceM: getLevel(1).lengthM - 300 });

  expect(screen.getByText('300 m short of the finish')).toBeOnTheScreen();
});

test('a level that ends without a sign or a violation shows an empty state', async () => {
  await renderResult({ outcome: 'timeout', violations: [], signs: [] });

  expect(screen.getByText('No signs passed yet')).toBeOnTheScreen();
});
