import type { Animation } from '../animation';
import { type Limb, pinLimb, type Pose, rotateLimb } from '../pose';
import { addVectors, rotateVector, type Vector } from '../vectors';

export const STANDING: Pose = {
  hip: [2, 90, 0],
  lean: 0,
  arm: rotateLimb(0, 4, 7),
  leg: pinLimb(0, 5),
};
export const STAGGERED: Pose = {
  ...STANDING,
  hip: [0, 86, 0],
  leg: pinLimb(-24, 5),
  farLeg: pinLimb(20, 5),
};
export const BENT_OVER: Pose = { ...STANDING, hip: [-22, 82, 0], lean: 65 };
export const SEATED: Pose = { ...STANDING, hip: [0, 52, 0], lean: -7, leg: pinLimb(44, 5, 17) };
export const KNEELING: Pose = { ...STANDING, hip: [0, 49, 0], leg: rotateLimb(0, -89, 3, -85) };
export const ON_BENCH: Pose = { ...SEATED, lean: -90, leg: pinLimb(42, 5, 22) };
export const SUPINE: Pose = {
  hip: [0, 10, 0],
  lean: -90,
  arm: pinLimb(6, 5, 25),
  leg: pinLimb(44, 5),
};
export const PRONE: Pose = {
  hip: [0, 10, 0],
  lean: 90,
  arm: rotateLimb(86),
  leg: rotateLimb(-88, -90, 4, -75),
};
export const HIGH_PLANK: Pose = {
  ...alignBody(19, 72.5),
  arm: pinLimb(124, 4, 23),
  leg: pinLimb(0, 19, 9, 10),
};

/** Elbows point down while the hands are low, and outward while they are overhead. */
export const WIDE_ELBOW_POLE: Vector = [0.3, -1, 1];

/** Puts the torso in line with the legs, which pivot at `pivotHeight` above the origin. */
export function alignBody(
  pivotHeight: number,
  lean: number,
  legLength = 85,
): Pick<Pose, 'hip' | 'lean'> {
  return {
    hip: addVectors([0, pivotHeight, 0], rotateVector([0, legLength, 0], 'z', -lean)),
    lean,
  };
}

/** Returns the two key poses of a movement in which only the arms move. */
export function moveArms(pose: Pose, startArm: Limb, endArm: Limb): Animation['poses'] {
  return [{ ...pose, arm: startArm }, { arm: endArm }];
}

/** Moves from `startPose` into `heldPose` and stays there for most of the loop. */
export function holdPose(startPose: Pose, heldPose: Partial<Pose>): Animation {
  return { poses: [startPose, heldPose, heldPose, heldPose, heldPose], durationSeconds: 4.5 };
}
