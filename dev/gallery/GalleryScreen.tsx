import { useState } from 'react';

import { Button } from '../../src/components/Button';
import { ChipGroup } from '../../src/components/ChipGroup';
import type { ChoiceProps } from '../../src/components/choice';
import { ScrollPage } from '../../src/components/ScrollPage';
import { Section } from '../../src/components/Section';
import { ToggleRow } from '../../src/components/ToggleRow';
import type { RootScreenProps } from '../../src/navigation/routes';
import { previewOptions } from '../previewOptions';
import { resolveSelection, SCENARIO_NAMES, type Selection } from './gallerySelection';

const INITIAL_SELECTION: Selection = {
  scenario: 'trafficLight',
  signId: null,
  setting: 'city',
  lanes: 3,
  isNight: false,
};
const LANE_COUNTS = [1, 2, 3, 4];

function Choice<Value extends string | number>(props: Omit<ChoiceProps<Value>, 'getLabel'>) {
  return (
    <Section title={props.label}>
      <ChipGroup {...props} getLabel={String} />
    </Section>
  );
}

export function GalleryScreen({ navigation }: RootScreenProps<'Tabs'>) {
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const { situation, signIds, settings } = resolveSelection(selection, previewOptions.seed ?? 1);
  const { request } = situation;
  const updateSelection = (changes: Partial<Selection>) => setSelection({ ...selection, ...changes });
  const startDrive = () =>
    navigation.navigate('Drive', { request: { mode: 'retry', mistakeId: 'gallery', situation } });

  return (
    <ScrollPage title="Gallery" footer={<Button label="Start" variant="accent" onPress={startDrive} />}>
      <Choice
        label="Setting"
        values={settings}
        selectedValue={situation.setting}
        onSelect={(setting) => updateSelection({ setting })}
      />
      <Choice
        label="Lanes"
        values={LANE_COUNTS}
        selectedValue={situation.lanes}
        onSelect={(lanes) => updateSelection({ lanes })}
      />
      <ToggleRow
        label="Night"
        isOn={situation.isNight}
        onChange={(isNight) => updateSelection({ isNight })}
      />
      <Choice
        label="Scenario"
        values={SCENARIO_NAMES}
        selectedValue={request.scenario}
        onSelect={(scenario) => updateSelection({ scenario })}
      />
      {request.signId && (
        <Choice
          label="Sign"
          values={signIds}
          selectedValue={request.signId}
          onSelect={(signId) => updateSelection({ signId })}
        />
      )}
    </ScrollPage>
  );
}
