import type { AnimationsById } from '../animation';
import { connectBar, connectHands, drawBandBetweenHands, drawTwoHandDumbbell } from '../equipment';
import { pinLimb, rotateLimb } from '../pose';
import { drawBeam, drawBench, drawCableTower, drawFixedBar, drawWall } from '../scenery';
import type { Vector } from '../vectors';
import { KNEELING, moveArms, PRONE, SEATED, SUPINE, WIDE_ELBOW_POLE } from './basePoses';

const HANGING_LEG = rotateLimb(8, -65, 0);
const BAND_ANCHOR: Vector = [75, 170, 0];

export const VERTICAL_PULL_ANIMATIONS: AnimationsById = {
  'pull-up': {
    poses: [
      { hip: [-2, 102, 0], lean: 0, arm: pinLimb(0, 205, 37), leg: HANGING_LEG },
      { hip: [-8, 149, 0], lean: -6 },
    ],
    elbowPole: WIDE_ELBOW_POLE,
    scenery: drawFixedBar(0, 205),
    view: 'back',
  },
  'lat-pulldown': {
    poses: moveArms(SEATED, pinLimb(4, 152, 40), pinLimb(10, 102, 40)),
    elbowPole: WIDE_ELBOW_POLE,
    equipment: connectBar([6, 190, 0], 58),
    scenery: [
      ...drawCableTower([60, 190, 0]),
      drawBeam([60, 190, 0], [6, 190, 0]),
      ...drawBench(-12, 24),
    ],
    view: 'back',
  },
  'chin-up': {
    poses: [
      { hip: [-4, 100, 0], lean: -6, arm: pinLimb(0, 205, 18), leg: HANGING_LEG },
      { hip: [-11, 149, 0], lean: -9 },
    ],
    scenery: drawFixedBar(0, 205),
    view: 'angled',
  },
  'band-pulldown': {
    poses: moveArms({ ...KNEELING, lean: 6 }, pinLimb(43, 140, 16), pinLimb(20, 96, 25)),
    equipment: connectHands(BAND_ANCHOR),
    scenery: [drawWall(BAND_ANCHOR[0])],
  },
  'dumbbell-pullover': {
    poses: moveArms(SUPINE, rotateLimb(172, 184, -14), rotateLimb(248, 264, -14)),
    equipment: drawTwoHandDumbbell,
  },
  'floor-pulldown': {
    poses: [
      { ...PRONE, curl: -6, arm: pinLimb(103, 14, 34) },
      { curl: -24, arm: pinLimb(62, 13, 38) },
    ],
    elbowPole: [-1, 0, 1],
    equipment: drawBandBetweenHands,
    view: 'above',
  },
};
