import type { RoadEventType, ScenarioRequest } from '../../content/levelTypes';
import type { Layout } from '../layout/layout';

/** The one place that knows what a sign means on the road: its geometry, its traffic and what is judged. */
export interface Scenario {
  eventType: RoadEventType;
  /** Lays the scenario out and returns its decisive point. */
  build(layout: Layout, request: ScenarioRequest): number;
}

export function createRequest(scenario: string, fields: Partial<ScenarioRequest> = {}): ScenarioRequest {
  return {
    scenario,
    signId: null,
    requiredLane: null,
    requiredAction: 'none',
    quiz: false,
    voiceText: null,
    ...fields,
  };
}
