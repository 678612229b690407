import type { AnimationsById } from '../animation';
import { connectHands, drawBandBetweenHands, drawLevelDumbbells } from '../equipment';
import { pinLimb, rotateLimb } from '../pose';
import { drawCableTower } from '../scenery';
import type { Vector } from '../vectors';
import { BENT_OVER, moveArms, PRONE, STAGGERED, STANDING } from './basePoses';

const FACE_PULLEY: Vector = [125, 160, 0];

export const SHOULDER_ANIMATIONS: AnimationsById = {
  'dumbbell-lateral-raise': {
    poses: moveArms(STANDING, rotateLimb(4, 16, 12), rotateLimb(4, 50, 86)),
    equipment: drawLevelDumbbells,
    view: 'front',
  },
  'face-pull': {
    poses: moveArms({ ...STAGGERED, lean: -4 }, pinLimb(51, 146, 8), pinLimb(10, 160, 30)),
    elbowPole: [-0.4, -0.5, 1],
    equipment: connectHands(FACE_PULLEY),
    scenery: drawCableTower(FACE_PULLEY),
    view: 'diagonal',
  },
  'dumbbell-reverse-fly': {
    poses: moveArms(BENT_OVER, rotateLimb(0, 10, 0), rotateLimb(0, 30, 82)),
    equipment: drawLevelDumbbells,
    view: 'diagonal',
  },
  'band-pull-apart': {
    poses: moveArms(STANDING, rotateLimb(84, 84, 4), rotateLimb(72, 72, 76)),
    equipment: drawBandBetweenHands,
    view: 'front',
  },
  'prone-y-raise': {
    poses: [
      { ...PRONE, arm: rotateLimb(84, 84, 35) },
      { curl: -10, arm: rotateLimb(110, 110, 35) },
    ],
    view: 'above',
  },
};
