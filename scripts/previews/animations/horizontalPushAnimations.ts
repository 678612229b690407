import type { AnimationsById } from '../animation';
import { connectHands, drawBarbell, drawLevelDumbbells } from '../equipment';
import { pinLimb, rotateLimb } from '../pose';
import {
  drawBeam,
  drawBench,
  drawCableTower,
  drawPad,
  drawPost,
  drawSeat,
  drawWall,
} from '../scenery';
import type { Vector } from '../vectors';
import { alignBody, HIGH_PLANK, moveArms, ON_BENCH, SEATED, STAGGERED, SUPINE } from './basePoses';

const PRESS_ELBOW_POLE: Vector = [0.6, -0.6, 1];
const BAND_ANCHOR: Vector = [-70, 128, 0];

export const HORIZONTAL_PUSH_ANIMATIONS: AnimationsById = {
  'barbell-bench-press': {
    poses: moveArms(ON_BENCH, pinLimb(-35, 67, 33), pinLimb(-48, 106, 33)),
    elbowPole: PRESS_ELBOW_POLE,
    equipment: drawBarbell,
    view: 'angled',
    scenery: drawBench(-85, 12),
  },
  'dumbbell-bench-press': {
    poses: moveArms(ON_BENCH, pinLimb(-35, 70, 38), pinLimb(-48, 108, 22)),
    elbowPole: PRESS_ELBOW_POLE,
    equipment: drawLevelDumbbells,
    view: 'angled',
    scenery: drawBench(-85, 12),
  },
  'incline-dumbbell-press': {
    poses: moveArms({ ...ON_BENCH, lean: -55 }, pinLimb(-27, 95, 38), pinLimb(-38, 136, 22)),
    elbowPole: PRESS_ELBOW_POLE,
    equipment: drawLevelDumbbells,
    view: 'angled',
    scenery: [drawPost([-52, 70, 0]), drawPad(-70, 85, -8, 41), ...drawBench(-6, 22)],
  },
  'machine-chest-press': {
    poses: moveArms(SEATED, pinLimb(14, 90, 28), pinLimb(48, 94, 25)),
    equipment: connectHands([24, 160, 26], 5),
    scenery: [
      drawPost([-32, 160, 0]),
      drawBeam([-32, 160, 0], [24, 160, 0]),
      drawBeam([24, 160, -26], [24, 160, 26]),
      ...drawSeat(),
    ],
  },
  'dumbbell-floor-press': {
    poses: moveArms(SUPINE, pinLimb(-33, 34, 37), pinLimb(-48, 66, 22)),
    elbowPole: PRESS_ELBOW_POLE,
    equipment: drawLevelDumbbells,
    view: 'angled',
  },
  'push-up': { poses: [HIGH_PLANK, alignBody(19, 88)], stillIndex: 0 },
  'band-chest-press': {
    poses: moveArms({ ...STAGGERED, lean: 6 }, pinLimb(20, 122, 25), pinLimb(61, 130, 18)),
    equipment: connectHands(BAND_ANCHOR),
    scenery: [drawWall(BAND_ANCHOR[0])],
  },
  'knee-push-up': {
    poses: [
      { ...alignBody(7, 55, 42), arm: pinLimb(77, 4, 23), leg: rotateLimb(-55, -115) },
      { ...alignBody(7, 79, 42), leg: rotateLimb(-79, -125) },
    ],
    stillIndex: 0,
  },
  'cable-fly': {
    poses: moveArms({ ...STAGGERED, lean: 12 }, rotateLimb(20, 80, 74), rotateLimb(35, 60, -12)),
    equipment: connectHands([-15, 180, 108]),
    scenery: [...drawCableTower([-15, 180, 108]), ...drawCableTower([-15, 180, -108])],
    view: 'front',
    stillIndex: 0,
  },
};
