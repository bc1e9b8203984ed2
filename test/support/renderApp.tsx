import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Launches the app in English. Pass the services of an earlier launch to restart with its saved data. */
export async function renderApp(existingServices?: FakeServices): Promise<FakeServices> {
  const services = existingServices ?? (await createFakeServices());
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('button');
  return services;
}
