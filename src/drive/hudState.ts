// What the HUD shows, rounded to what it can display, so that an invisible change causes no render.
import clamp from 'lodash/clamp';
import floor from 'lodash/floor';
import round from 'lodash/round';

import { getSignImage } from '../assets/signImages';
import { getSign } from '../content/signs';
import type { ExitDirection, SignFace } from '../road/sectionTypes';
import { canPark, getDirectionDistance } from '../simulation/directions';
import { getQuizRemainingSec } from '../simulation/quiz';
import { getSpeedMax } from '../simulation/rules/speeding';
import { getApproachingSigns } from '../simulation/signs';
import { getIntendedTurn, getSteeringAction, getTurnSide } from '../simulation/steering';
import type { Car, Side, Simulation } from '../simulation/types';
import { getDisplayedSpeed, getFront } from '../simulation/vehicle';

export function readRoadHudState(simulation: Simulation) {
  const { car, road, quiz, timeLimitSec, elapsedSec } = simulation;
  const { limit } = car.placement.section.profile;
  const maxKmh = getSpeedMax(car);
  const speedKmh = getDisplayedSpeed(car);

  return {
    points: simulation.points,
    remainingSec: timeLimitSec === null ? null : Math.max(0, Math.ceil(timeLimitSec - elapsedSec)),
    distanceM: floor(getFront(car), -1),
    progressPercent: road.finishM === null ? 0 : getPercent(getFront(car) / road.finishM),
    speed: { speedKmh, isOverLimit: speedKmh > maxKmh },
    limit: { maxKmh, minKmh: limit.minKmh },
    ...readDirection(simulation),
    enlargedFaces: car.hasMoved && !quiz && !simulation.outcome ? readEnlargedFaces(car) : [],
    hasControls: !quiz && !simulation.outcome,
    leftButton: readSteeringButton(car, 'left'),
    rightButton: readSteeringButton(car, 'right'),
    canPark: canPark(simulation),
    quiz: quiz && { signId: quiz.signId, optionSignIds: quiz.optionSignIds, answer: quiz.answer },
    quizRemainingSec: quiz && !quiz.answer ? getQuizRemainingSec(quiz) : 0,
  };
}

function getPercent(ratio: number): number {
  return clamp(Math.floor(ratio * 100), 0, 100);
}

function readDirection(simulation: Simulation) {
  const { direction, car } = simulation;
  if (!direction || simulation.outcome)
    return { direction: null, directionDistanceM: 0, directionPercent: 0 };
  const { atM, maneuver, junctionKind, condition, places } = direction;
  return {
    direction: { maneuver, junctionKind, condition, isConditional: places.length > 1 },
    directionDistanceM: round(getDirectionDistance(simulation, direction), -1),
    directionPercent: getPercent((getFront(car) - atM) / Math.max(1, places[places.length - 1].atM - atM)),
  };
}

/** The nearest post or gantry with text or a plate that is too small to read on the road. */
function readEnlargedFaces(car: Car): SignFace[] {
  const hasSmallDetail = ({ signId, variant }: SignFace) =>
    getSignImage(signId, variant).hasText || getSign(signId).group === 'auxiliary';
  return getApproachingSigns(car).find(({ faces }) => faces.some(hasSmallDetail))?.faces ?? [];
}

/** `turn` is null while the button changes lane. */
function readSteeringButton(car: Car, side: Side): { turn: ExitDirection | null; isSelected: boolean } {
  const intendedTurn = getIntendedTurn(car);
  if (getTurnSide(intendedTurn) === side) return { turn: intendedTurn, isSelected: true };
  const action = getSteeringAction(car, side);
  return { turn: action.type === 'selectTurn' ? action.turn : null, isSelected: false };
}
