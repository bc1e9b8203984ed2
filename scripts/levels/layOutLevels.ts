// Rewrites the derived distances in content/levels/*.json.
import { writeFileSync } from 'node:fs';

import { LEVELS } from '../../src/content/levels';
import { appendEvent, appendTransition, createLevelStart } from '../../src/road/levelRoad';
import { finishRoad, getLastSituation, previewScenario } from '../../src/road/road';

for (const level of LEVELS) {
  const road = createLevelStart(level);
  for (const segment of level.segments) {
    for (const event of segment.events) {
      appendTransition(road, segment);
      if (event === segment.events[0]) segment.startM = getLastSituation(road).endM;
      event.atM = previewScenario(road, event, 0).anchorM;
      appendEvent(road, event, 0);
    }
  }
  finishRoad(road);
  level.lengthM = getLastSituation(road).anchorM;
  writeFileSync(
    `content/levels/${String(level.id).padStart(2, '0')}.json`,
    `${JSON.stringify(level, null, 2)}\n`,
  );
}
