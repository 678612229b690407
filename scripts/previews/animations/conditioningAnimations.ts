import type { Animation, AnimationsById } from '../animation';
import { drawHangingKettlebell, drawNeutralDumbbells } from '../equipment';
import { pinLimb, type Pose, rotateLimb } from '../pose';
import { HIGH_PLANK, STANDING } from './basePoses';

const FRONT_LEG = pinLimb(24, 6, 9, 102);
const STANCE_LEG = pinLimb(0, 5, 9);
const BACK_LEG = pinLimb(-26, 11, 9, 66);
const LIFTED_LEG = pinLimb(-4, 16, 9, 70);
const WALK: Animation = {
  poses: [
    { ...STANDING, leg: LIFTED_LEG, farLeg: STANCE_LEG },
    { hip: [2, 88, 0], leg: FRONT_LEG, farLeg: BACK_LEG },
    { leg: STANCE_LEG, farLeg: LIFTED_LEG },
    { hip: [2, 88, 0], leg: BACK_LEG, farLeg: FRONT_LEG },
  ],
  isLinear: true,
  durationSeconds: 1.4,
};

const TUCKED_LEG = pinLimb(56, 27, 9, 15);
const CROUCH: Partial<Pose> = { hip: [-22, 42, 0], lean: 72, arm: pinLimb(36, 4, 23) };
const KICK_BACK: Partial<Pose> = {
  ...CROUCH,
  hip: [-14, 70, 0],
  lean: 102,
  leg: pinLimb(-48, 36, 13, 20),
};
const BURPEE_PLANK: Partial<Pose> = { ...CROUCH, hip: [-10, 45, 0], leg: pinLimb(-91, 19, 13, 10) };

export const CONDITIONING_ANIMATIONS: AnimationsById = {
  'farmers-carry': { ...WALK, equipment: drawNeutralDumbbells },
  'suitcase-carry': { ...WALK, equipment: drawHangingKettlebell },
  'mountain-climber': {
    poses: [
      { ...HIGH_PLANK, hip: [73, 62, 0], lean: 92, farLeg: TUCKED_LEG },
      { leg: TUCKED_LEG, farLeg: HIGH_PLANK.leg },
    ],
    durationSeconds: 1.1,
  },
  'jumping-jack': {
    poses: [
      { ...STANDING, hip: [0, 88, 0], arm: rotateLimb(0, 0, 10), leg: pinLimb(0, 5, 9) },
      { hip: [0, 99, 0], arm: rotateLimb(0, 0, 85), leg: pinLimb(0, 16, 25, 60) },
      { hip: [0, 82, 0], arm: rotateLimb(0, 0, 160), leg: pinLimb(0, 5, 40) },
      { hip: [0, 99, 0], arm: rotateLimb(0, 0, 85), leg: pinLimb(0, 16, 25, 60) },
    ],
    view: 'front',
    isLinear: true,
    durationSeconds: 1.2,
    stillIndex: 2,
  },
  'jump-squat': {
    poses: [
      { ...STANDING, lean: 6, arm: rotateLimb(60, 80) },
      { hip: [2, 120, 0], lean: 0, arm: rotateLimb(115, 150), leg: pinLimb(0, 35, 13, 35) },
      {},
      { hip: [-22, 48, 0], lean: 40, arm: rotateLimb(-40, -25) },
      { hip: [-23, 44, 0], lean: 42, arm: rotateLimb(-55, -40) },
    ],
    isLinear: true,
    durationSeconds: 1.5,
  },
  burpee: {
    poses: [
      { ...STANDING, arm: pinLimb(32, 112, 23) },
      CROUCH,
      KICK_BACK,
      BURPEE_PLANK,
      BURPEE_PLANK,
      KICK_BACK,
      CROUCH,
      {},
      { hip: [2, 112, 0], arm: pinLimb(16, 216, 23), leg: pinLimb(0, 27, 13, 35) },
    ],
    isLinear: true,
    durationSeconds: 3.4,
    stillIndex: 2,
  },
};
