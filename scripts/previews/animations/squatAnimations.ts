import type { Animation, AnimationsById } from '../animation';
import {
  attachAnkleRoller,
  drawBandUnderFeet,
  drawBarbell,
  drawFootPlate,
  drawGobletDumbbell,
  drawGobletKettlebell,
} from '../equipment';
import { holdLimb, pinLimb, type Pose, rotateLimb } from '../pose';
import { drawBeam, drawBench, drawPad, drawPost, drawWall } from '../scenery';
import { holdPose, STANDING } from './basePoses';

const STANCE: Pose = { ...STANDING, leg: pinLimb(0, 5, 19) };
const BOTTOM: Partial<Pose> = { hip: [-22, 44, 0], lean: 38 };
const UPRIGHT_BOTTOM: Partial<Pose> = { hip: [-18, 41, 0], lean: 22 };
const GOBLET_SQUAT: Animation = {
  poses: [{ ...STANCE, arm: holdLimb(20, -6, 6) }, UPRIGHT_BOTTOM],
  elbowPole: [0, -1, 0.2],
};

export const SQUAT_ANIMATIONS: AnimationsById = {
  'barbell-back-squat': {
    poses: [{ ...STANCE, arm: holdLimb(-8, 3, 40) }, BOTTOM],
    elbowPole: [-0.6, -1, 0],
    equipment: drawBarbell,
    view: 'angled',
  },
  'goblet-squat': { ...GOBLET_SQUAT, equipment: drawGobletDumbbell },
  'leg-press': {
    poses: [
      { hip: [0, 40, 0], lean: -55, arm: pinLimb(0, 36, 27), leg: pinLimb(58, 98, 13, 225) },
      { leg: pinLimb(36, 76, 13, 225) },
    ],
    equipment: drawFootPlate,
    scenery: [
      drawBeam([22, 36, 0], [104, 118, 0]),
      drawPost([104, 118, 0]),
      drawPost([-56, 62, 0]),
      drawPad(-66, 70, -6, 28),
      ...drawBench(-8, 22, 27),
    ],
  },
  'kettlebell-goblet-squat': { ...GOBLET_SQUAT, equipment: drawGobletKettlebell },
  'barbell-front-squat': {
    poses: [{ ...STANCE, arm: holdLimb(9, 7, 25) }, UPRIGHT_BOTTOM],
    elbowPole: [1, -0.15, -0.5],
    equipment: drawBarbell,
    view: 'angled',
  },
  'band-squat': {
    poses: [{ ...STANCE, arm: holdLimb(13, 0, 23) }, UPRIGHT_BOTTOM],
    equipment: drawBandUnderFeet,
  },
  'bodyweight-squat': { poses: [STANCE, { ...BOTTOM, arm: rotateLimb(88) }] },
  'leg-extension': {
    poses: [
      { hip: [0, 64, 0], lean: -10, arm: pinLimb(8, 60, 24), leg: rotateLimb(90, -5) },
      { leg: rotateLimb(90, 84) },
    ],
    equipment: attachAnkleRoller(11),
    scenery: [drawPad(-14, 58, -24, 120), ...drawBench(-12, 32, 52)],
  },
  'wall-sit': {
    ...holdPose(
      { ...STANDING, hip: [0, 76, 0], leg: pinLimb(42, 5) },
      { hip: [0, 47, 0], arm: rotateLimb(15, 60, 0) },
    ),
    scenery: [drawWall(-12)],
  },
};
