import type { AnimationsById } from '../animation';
import { connectHands } from '../equipment';
import { holdLimb, pinLimb, rotateLimb } from '../pose';
import { drawCableTower, drawFixedBar } from '../scenery';
import type { Vector } from '../vectors';
import { alignBody, HIGH_PLANK, holdPose, KNEELING, PRONE, SUPINE } from './basePoses';

const RAISED_ARM = rotateLimb(180);
const RAISED_LEG = rotateLimb(180, 90);
const SUPPORTING_ARM = rotateLimb(0);
const HIGH_PULLEY: Vector = [92, 180, 0];

export const CORE_ANIMATIONS: AnimationsById = {
  plank: {
    ...holdPose(
      { ...HIGH_PLANK, hip: [85, 14, 0], lean: 68, arm: pinLimb(160, 5, 15) },
      alignBody(19, 84),
    ),
    elbowPole: [-1, -1, 0],
  },
  'hanging-knee-raise': {
    poses: [
      { hip: [0, 109, 0], lean: 0, arm: pinLimb(0, 215, 24), leg: rotateLimb(2, -4, 0) },
      { hip: [4, 110, 0], lean: -12, leg: rotateLimb(110, 10, 0) },
    ],
    scenery: drawFixedBar(0, 215),
    view: 'angled',
  },
  'dead-bug': {
    poses: [
      { ...SUPINE, arm: RAISED_ARM, farArm: RAISED_ARM, leg: RAISED_LEG, farLeg: RAISED_LEG },
      { farArm: rotateLimb(258), leg: rotateLimb(100, 96) },
      {},
      { arm: rotateLimb(258), farLeg: rotateLimb(100, 96) },
    ],
    durationSeconds: 4.4,
  },
  'side-plank': {
    ...holdPose(
      {
        hip: [0, 19, 0],
        lean: 0,
        tilt: 53,
        arm: pinLimb(28, 5, 50),
        leg: pinLimb(0, 6, -79),
        farArm: rotateLimb(0, 0, 60),
        farLeg: pinLimb(0, 17, 83),
      },
      { hip: [0, 35, -1], tilt: 73, farArm: rotateLimb(0, 0, 174) },
    ),
    elbowPole: [-1, -0.6, 0],
    view: 'front',
  },
  'cable-crunch': {
    poses: [
      { ...KNEELING, lean: 14, curl: 8, arm: holdLimb(15, 14, 11) },
      { lean: 52, curl: 52 },
    ],
    equipment: connectHands(HIGH_PULLEY),
    scenery: drawCableTower(HIGH_PULLEY),
  },
  'bird-dog': {
    poses: [
      { ...KNEELING, lean: 77, arm: SUPPORTING_ARM, farArm: SUPPORTING_ARM, farLeg: KNEELING.leg },
      { arm: rotateLimb(94), farLeg: rotateLimb(-90) },
      {},
      { farArm: rotateLimb(94), leg: rotateLimb(-90) },
    ],
    durationSeconds: 4.4,
  },
  crunch: {
    poses: [
      { ...SUPINE, arm: holdLimb(2, 17, 12) },
      { lean: -82, curl: 34 },
    ],
    elbowPole: [0.3, 1, 0.8],
    durationSeconds: 2.2,
  },
  superman: {
    poses: [
      PRONE,
      { lean: 82, curl: -22, arm: rotateLimb(100), leg: rotateLimb(-102, -106, 4, -85) },
    ],
  },
};
