import type { AnimationsById } from '../animation';
import {
  connectBar,
  drawBandUnderFeet,
  drawBarbell,
  drawLevelDumbbells,
  drawTwoHandKettlebell,
} from '../equipment';
import { holdLimb, pinLimb, type Pose, rotateLimb } from '../pose';
import { drawBench, drawCableTower } from '../scenery';
import type { Vector } from '../vectors';
import { STANDING, SUPINE } from './basePoses';

const LOCKOUT: Pose = { ...STANDING, arm: rotateLimb(12) };
const NARROW_LOCKOUT: Pose = { ...STANDING, arm: rotateLimb(14, 14, -14), leg: pinLimb(0, 5, 22) };
const HINGED: Partial<Pose> = { hip: [-25, 82, 0], lean: 76, arm: rotateLimb(-10) };
const FLOOR_PULL: Partial<Pose> = { hip: [-32, 57, 0], lean: 67, arm: rotateLimb(-2) };
const BRIDGE: Partial<Pose> = { hip: [-6, 33, 0], lean: -117 };
const LOW_PULLEY: Vector = [-95, 18, 0];

export const HINGE_ANIMATIONS: AnimationsById = {
  'barbell-romanian-deadlift': { poses: [LOCKOUT, HINGED], equipment: drawBarbell, view: 'angled' },
  'barbell-deadlift': { poses: [LOCKOUT, FLOOR_PULL], equipment: drawBarbell, view: 'angled' },
  'dumbbell-romanian-deadlift': {
    poses: [LOCKOUT, HINGED],
    equipment: drawLevelDumbbells,
    view: 'angled',
  },
  'kettlebell-deadlift': {
    poses: [NARROW_LOCKOUT, { hip: [-32, 62, 0], lean: 68, arm: rotateLimb(-3, -3, -14) }],
    equipment: drawTwoHandKettlebell,
  },
  'barbell-hip-thrust': {
    poses: [
      { hip: [-12, 20, 0], lean: -50, arm: holdLimb(13, -47, 30), leg: pinLimb(42, 5) },
      { hip: [0, 50, 0], lean: -88 },
    ],
    equipment: drawBarbell,
    view: 'angled',
    scenery: drawBench(-90, -54),
  },
  'kettlebell-swing': {
    poses: [
      { ...NARROW_LOCKOUT, hip: [-26, 78, 0], lean: 68, arm: rotateLimb(-42, -42, -14) },
      { hip: STANDING.hip, lean: -2, arm: rotateLimb(86, 86, -14) },
    ],
    equipment: drawTwoHandKettlebell,
    durationSeconds: 1.7,
  },
  'cable-pull-through': {
    poses: [NARROW_LOCKOUT, { ...HINGED, arm: rotateLimb(-48, -48, -14) }],
    equipment: connectBar(LOW_PULLEY, 4),
    scenery: drawCableTower(LOW_PULLEY),
  },
  'band-deadlift': {
    poses: [LOCKOUT, { hip: [-28, 74, 0], lean: 66, arm: rotateLimb(-3) }],
    equipment: drawBandUnderFeet,
  },
  'single-leg-deadlift': {
    poses: [
      { ...STANDING, farLeg: rotateLimb(-2, -22, 2, 70) },
      { hip: [-8, 88, 0], lean: 80, farLeg: rotateLimb(-80) },
    ],
    durationSeconds: 3.2,
  },
  'single-leg-glute-bridge': {
    poses: [
      { ...SUPINE, farLeg: rotateLimb(140) },
      { ...BRIDGE, farLeg: rotateLimb(122) },
    ],
  },
  'glute-bridge': { poses: [SUPINE, BRIDGE] },
};
