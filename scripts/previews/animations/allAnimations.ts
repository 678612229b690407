import type { AnimationsById } from '../animation';
import { ARM_ANIMATIONS } from './armAnimations';
import { CONDITIONING_ANIMATIONS } from './conditioningAnimations';
import { CORE_ANIMATIONS } from './coreAnimations';
import { HINGE_ANIMATIONS } from './hingeAnimations';
import { HORIZONTAL_PULL_ANIMATIONS } from './horizontalPullAnimations';
import { HORIZONTAL_PUSH_ANIMATIONS } from './horizontalPushAnimations';
import { LEG_ISOLATION_ANIMATIONS } from './legIsolationAnimations';
import { LUNGE_ANIMATIONS } from './lungeAnimations';
import { SHOULDER_ANIMATIONS } from './shoulderAnimations';
import { SQUAT_ANIMATIONS } from './squatAnimations';
import { VERTICAL_PULL_ANIMATIONS } from './verticalPullAnimations';
import { VERTICAL_PUSH_ANIMATIONS } from './verticalPushAnimations';

export const ANIMATIONS: AnimationsById = {
  ...SQUAT_ANIMATIONS,
  ...LUNGE_ANIMATIONS,
  ...HINGE_ANIMATIONS,
  ...HORIZONTAL_PUSH_ANIMATIONS,
  ...VERTICAL_PUSH_ANIMATIONS,
  ...HORIZONTAL_PULL_ANIMATIONS,
  ...VERTICAL_PULL_ANIMATIONS,
  ...ARM_ANIMATIONS,
  ...SHOULDER_ANIMATIONS,
  ...LEG_ISOLATION_ANIMATIONS,
  ...CORE_ANIMATIONS,
  ...CONDITIONING_ANIMATIONS,
};
