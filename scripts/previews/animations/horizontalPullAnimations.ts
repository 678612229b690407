import type { AnimationsById } from '../animation';
import {
  connectBar,
  connectHands,
  drawBarbell,
  drawHangingKettlebell,
  drawNeutralDumbbells,
  drawOneDumbbell,
} from '../equipment';
import { pinLimb, rotateLimb } from '../pose';
import { drawBeam, drawBench, drawCableTower, drawFixedBar, drawPad, drawPost } from '../scenery';
import type { Vector } from '../vectors';
import { alignBody, BENT_OVER, moveArms, SEATED, STANDING, SUPINE } from './basePoses';

const BENT_OVER_ROW = moveArms(BENT_OVER, pinLimb(22, 47, 24), pinLimb(6, 79, 24));
const ROW_PULLEY: Vector = [118, 84, 0];

export const HORIZONTAL_PULL_ANIMATIONS: AnimationsById = {
  'barbell-row': { poses: BENT_OVER_ROW, equipment: drawBarbell, view: 'angled' },
  'seated-cable-row': {
    poses: [
      { ...SEATED, lean: 12, arm: pinLimb(63, 85, 7), leg: pinLimb(74, 28, 12, 160) },
      { lean: -5, arm: pinLimb(16, 76, 9) },
    ],
    equipment: connectBar(ROW_PULLEY, 10),
    scenery: [
      ...drawCableTower(ROW_PULLEY),
      drawPost([86, 28, 0]),
      drawPad(80, 16, 90, 44),
      ...drawBench(-22, 36),
    ],
  },
  'one-arm-dumbbell-row': {
    poses: [
      {
        hip: [0, 88, 0],
        lean: 76,
        arm: pinLimb(50, 44, 23),
        leg: pinLimb(-8, 5, 26),
        farArm: pinLimb(58, 46, 10),
        farLeg: rotateLimb(14, -90, 0, -80),
      },
      { arm: pinLimb(26, 83, 23) },
    ],
    equipment: drawOneDumbbell,
    scenery: drawBench(-42, 74),
  },
  'bent-over-dumbbell-row': { poses: BENT_OVER_ROW, equipment: drawNeutralDumbbells },
  'kettlebell-row': {
    poses: [
      {
        hip: [-16, 80, 0],
        lean: 60,
        arm: pinLimb(26, 49, 21),
        leg: pinLimb(-48, 5),
        farArm: pinLimb(18, 62, 13),
        farLeg: pinLimb(24, 5),
      },
      { arm: pinLimb(8, 84, 22) },
    ],
    equipment: drawHangingKettlebell,
  },
  'seated-band-row': {
    poses: [
      { ...SUPINE, lean: 6, arm: pinLimb(56, 38, 16), leg: pinLimb(82, 7, 10, 170) },
      { lean: -5, arm: pinLimb(12, 34, 20) },
    ],
    equipment: connectHands([88, 15, 13], 3),
  },
  'doorway-row': {
    poses: [{ ...STANDING, ...alignBody(5, -17), arm: pinLimb(15, 124, 6) }, alignBody(5, -4)],
    scenery: [drawPost([17, 190, 0]), drawBeam([17, 190, 0], [85, 190, 0]), drawPost([85, 190, 0])],
    stillIndex: 0,
  },
  'inverted-row': {
    poses: [
      { ...alignBody(6, -80), arm: pinLimb(-108, 80, 25), leg: pinLimb(0, 6, 9, 165) },
      alignBody(6, -65),
    ],
    scenery: drawFixedBar(-108, 80),
    view: 'angled',
  },
};
