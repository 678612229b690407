import type { AnimationsById } from '../animation';
import { attachAnkleRoller, drawNeutralDumbbells, drawTowelUnderHeels } from '../equipment';
import { pinLimb, type Pose, rotateLimb } from '../pose';
import { drawBench, drawWall } from '../scenery';
import { STANDING, SUPINE } from './basePoses';

const ON_TOES: Partial<Pose> = { hip: [7, 101, 0], leg: pinLimb(5, 16, 13, 42) };

export const LEG_ISOLATION_ANIMATIONS: AnimationsById = {
  'lying-leg-curl': {
    poses: [
      { hip: [0, 68, 0], lean: 93, arm: pinLimb(62, 46, 20), leg: rotateLimb(-85, -90, 2) },
      { leg: rotateLimb(-85, -190, 2) },
    ],
    equipment: attachAnkleRoller(-11),
    scenery: drawBench(-42, 58, 54),
  },
  'sliding-leg-curl': {
    poses: [
      { ...SUPINE, hip: [0, 16, 0], lean: -97, leg: pinLimb(83, 7, 10, 160) },
      { hip: [-6, 33, 0], lean: -117, leg: pinLimb(42, 7, 10, 130) },
    ],
    equipment: drawTowelUnderHeels,
  },
  'dumbbell-calf-raise': {
    poses: [STANDING, ON_TOES],
    equipment: drawNeutralDumbbells,
    durationSeconds: 2,
  },
  'calf-raise': {
    poses: [{ ...STANDING, arm: pinLimb(46, 136, 18) }, ON_TOES],
    scenery: [drawWall(50)],
    durationSeconds: 2,
  },
};
