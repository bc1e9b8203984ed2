import { LANE_WIDTH_M } from '../../../road/crossSection';
import { offsetPose } from '../../../road/geometry';
import type { Side } from '../../../simulation/types';
import { CROSSINGS_SPRITES } from '../../assets.generated';
import type { Frame } from '../../frame';
import { drawSprite, type SpritePlacement } from '../../graphics/sprite';
import { createBillboard } from '../../props/spriteProps';
import { createMastProps } from '../../signs/mast';
import { getSideSign, SIDES } from '../../world/stripGeometry';
import type { LandmarkSite } from '../../world/types';
import { createBoom } from '../parts/boom';
import { type BoomRole, findTrain, getGateOpenRatio, getLitSide } from './gateState';
import { SIGNAL_HEAD, SIGNAL_POST } from './signalHead';

const GATE = { trackDistanceM: 4, setbackM: 0.55, thicknessM: 0.26, tipGapM: 0.1 };
const POST = { alongM: -7, setbackM: 2.5 };
const MAST_ALONG_M = -3;
// Keeps a gate beyond the track behind a carriage, which is sorted by its middle.
const FAR_GATE_SORT_BIAS_M = 2;

function addGate(site: LandmarkSite, side: Side, role: BoomRole): void {
  const isNear = (side === 'right') === (role === 'entrance');
  const pose = site.roadsides[side].getPose(
    isNear ? -GATE.trackDistanceM : GATE.trackDistanceM,
    GATE.setbackM,
  );
  const sortBiasM = isNear ? 0 : FAR_GATE_SORT_BIAS_M;
  const getBoom = createBoom({
    pose,
    tipSide: side === 'right' ? 'left' : 'right',
    lengthM: Math.abs(site.getEdge(side, 0)) + GATE.setbackM - GATE.tipGapM,
    thicknessM: GATE.thicknessM,
    sortBiasM,
  });
  site.addProp(createBillboard(CROSSINGS_SPRITES.boomPedestal, pose, { sortBiasM }));
  site.addAnimation(({ simulation }) => [
    getBoom(getGateOpenRatio(findTrain(simulation, site.section), role)),
  ]);
}

function addSignalPost(site: LandmarkSite, side: Side): void {
  const pose = site.roadsides[side].getPose(POST.alongM, POST.setbackM);
  const createLamp = (lampSide: Side) =>
    createBillboard(
      CROSSINGS_SPRITES.signalLamp,
      offsetPose(pose, getSideSign(lampSide) * SIGNAL_POST.lampX),
      {
        elevationM: SIGNAL_POST.lampY,
        scale: SIGNAL_POST.lampRadiusM / SIGNAL_HEAD.lampRadiusM,
        sortBiasM: -SIGNAL_POST.lampX,
      },
    );
  const lamps = { left: [createLamp('left')], right: [createLamp('right')] };
  site.addProp(createBillboard(CROSSINGS_SPRITES.signalPost, pose));
  site.addAnimation(({ simulation, timeSec }) => {
    const litSide = getLitSide(findTrain(simulation, site.section), timeSec);
    return litSide ? lamps[litSide] : [];
  });
}

function addOverheadSignal(site: LandmarkSite): void {
  const { section } = site;
  const centerM = (section.profile.lanes * LANE_WIDTH_M) / 2;
  const drawHead = (frame: Frame, head: SpritePlacement) => {
    const litSide = getLitSide(findTrain(frame.simulation, section), frame.timeSec);
    drawSprite(frame, CROSSINGS_SPRITES.signalHead, head);
    if (!litSide) return;
    drawSprite(frame, CROSSINGS_SPRITES.signalMessage, head);
    const x = head.x + getSideSign(litSide) * SIGNAL_HEAD.lampX * head.unitsPerM;
    drawSprite(frame, CROSSINGS_SPRITES.signalLamp, { ...head, x });
  };
  const mast = {
    pose: site.getPose(MAST_ALONG_M, centerM),
    edgeOffsetM: site.getEdge('right', 0) - centerM,
    drawHead,
  };
  for (const prop of createMastProps(mast)) site.addProp(prop);
}

export function addGatesAndSignals(site: LandmarkSite): void {
  for (const side of SIDES) {
    addGate(site, side, 'entrance');
    addGate(site, side, 'exit');
    addSignalPost(site, side);
  }
  addOverheadSignal(site);
}
