import type { Animation, AnimationsById } from '../animation';
import {
  connectHands,
  drawBandUnderFeet,
  drawBarbell,
  drawLevelDumbbells,
  drawRackedKettlebell,
} from '../equipment';
import { pinLimb, type Pose, rotateLimb } from '../pose';
import { drawBeam, drawPost, drawSeat } from '../scenery';
import { alignBody, HIGH_PLANK, moveArms, SEATED, STANDING, WIDE_ELBOW_POLE } from './basePoses';

const STANDING_PRESS: Animation = {
  poses: moveArms(STANDING, pinLimb(8, 150, 42), pinLimb(4, 195, 24)),
  elbowPole: WIDE_ELBOW_POLE,
  view: 'front',
};
const HALF_PIKE: Partial<Pose> = { ...alignBody(19, 57), lean: 96 };
const PIKE: Partial<Pose> = { ...alignBody(19, 41), lean: 130 };

export const VERTICAL_PUSH_ANIMATIONS: AnimationsById = {
  'barbell-overhead-press': {
    poses: moveArms(STANDING, pinLimb(18, 141, 28), pinLimb(6, 195, 28)),
    equipment: drawBarbell,
    view: 'angled',
  },
  'dumbbell-shoulder-press': { ...STANDING_PRESS, equipment: drawLevelDumbbells, stillIndex: 0 },
  'machine-shoulder-press': {
    poses: moveArms(SEATED, pinLimb(14, 108, 32), pinLimb(6, 154, 30)),
    equipment: connectHands([-58, 122, 30], 5),
    scenery: [drawPost([-58, 122, 0]), drawBeam([-58, 122, -30], [-58, 122, 30]), ...drawSeat()],
  },
  'kettlebell-overhead-press': {
    ...STANDING_PRESS,
    poses: moveArms(
      { ...STANDING, farArm: rotateLimb(0, 4, 14) },
      pinLimb(16, 142, 28),
      pinLimb(4, 196, 22),
    ),
    equipment: drawRackedKettlebell,
  },
  'band-overhead-press': { ...STANDING_PRESS, equipment: drawBandUnderFeet, stillIndex: 0 },
  'pike-push-up': {
    poses: [
      { ...HIGH_PLANK, ...alignBody(19, 31), lean: 138, arm: pinLimb(100, 4, 23) },
      { ...alignBody(19, 48), lean: 142 },
    ],
  },
  'plank-to-pike': {
    poses: [HIGH_PLANK, HALF_PIKE, PIKE, PIKE, HALF_PIKE, {}],
    isLinear: true,
    durationSeconds: 3,
    stillIndex: 2,
  },
};
