import type { AnimationsById } from '../animation';
import {
  connectBar,
  connectHands,
  drawBandUnderFeet,
  drawBarbell,
  drawLevelDumbbells,
  drawNeutralDumbbells,
  drawTwoHandDumbbell,
} from '../equipment';
import { pinLimb, rotateLimb } from '../pose';
import { drawBench, drawCableTower, drawWall } from '../scenery';
import type { Vector } from '../vectors';
import { alignBody, moveArms, ON_BENCH, STANDING } from './basePoses';

const CURL = moveArms(STANDING, rotateLimb(3, 14), rotateLimb(16, 132));
const PUSHDOWN = moveArms(
  { ...STANDING, hip: [-5, 88, 0], lean: 12 },
  rotateLimb(6, 16, 0),
  rotateLimb(2, 108, 0),
);
const LOW_PULLEY: Vector = [70, 16, 0];
const HIGH_ANCHOR: Vector = [58, 172, 0];

export const ARM_ANIMATIONS: AnimationsById = {
  'dumbbell-curl': { poses: CURL, equipment: drawLevelDumbbells, view: 'angled' },
  'barbell-curl': { poses: CURL, equipment: drawBarbell, view: 'angled' },
  'cable-curl': {
    poses: CURL,
    equipment: connectBar(LOW_PULLEY, 28),
    scenery: drawCableTower(LOW_PULLEY),
  },
  'hammer-curl': { poses: CURL, equipment: drawNeutralDumbbells, view: 'angled' },
  'band-curl': { poses: CURL, equipment: drawBandUnderFeet },
  'cable-pushdown': {
    poses: PUSHDOWN,
    equipment: connectBar(HIGH_ANCHOR, 24),
    scenery: drawCableTower(HIGH_ANCHOR),
  },
  'overhead-triceps-extension': {
    poses: moveArms(STANDING, rotateLimb(166, 176, -13), rotateLimb(168, 285, -13)),
    equipment: drawTwoHandDumbbell,
  },
  'skull-crusher': {
    poses: moveArms(ON_BENCH, rotateLimb(188), rotateLimb(198, 285)),
    equipment: drawBarbell,
    view: 'angled',
    scenery: drawBench(-85, 12),
  },
  'band-pushdown': {
    poses: PUSHDOWN,
    equipment: connectHands(HIGH_ANCHOR),
    scenery: [drawWall(HIGH_ANCHOR[0])],
  },
  'sphinx-push-up': {
    poses: [
      { ...alignBody(7, 62, 42), arm: pinLimb(113, 4, 17), leg: rotateLimb(-62, -110) },
      { ...alignBody(7, 73.5, 42), leg: rotateLimb(-73.5, -110) },
    ],
    elbowPole: [-1, -1, 0],
  },
};
