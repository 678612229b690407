import type { ViewName } from './camera';
import type { DrawEquipment } from './equipment';
import { interpolatePoses, type Pose } from './pose';
import type { Shape } from './shapes';
import { type Skeleton, solveSkeleton } from './skeleton';
import type { Vector } from './vectors';

export const FRAMES_PER_SECOND = 30;
const DEFAULT_DURATION_SECONDS = 2.6;

export interface Animation {
  /** Key poses, evenly spaced in a loop. Each later pose lists what differs from the first. */
  poses: [Pose, ...Partial<Pose>[]];
  equipment?: DrawEquipment;
  scenery?: Shape[];
  /** Defaults to `side`. */
  view?: ViewName;
  /** The direction in which the near elbow bends, where the default is wrong. */
  elbowPole?: Vector;
  durationSeconds?: number;
  /** Passes through the key poses without slowing down. */
  isLinear?: boolean;
  /** The index of the key pose that the still shows. Defaults to 1. */
  stillIndex?: number;
}

export type AnimationsById = Record<string, Animation>;

/** `position` counts key poses: 1.5 is halfway between the poses at indexes 1 and 2. */
function solveFrame({ poses, elbowPole, isLinear }: Animation, position: number): Skeleton {
  const getPose = (index: number): Pose => ({ ...poses[0], ...poses[index % poses.length] });
  const startIndex = Math.floor(position);
  const progress = position - startIndex;
  const fraction = isLinear ? progress : (1 - Math.cos(progress * Math.PI)) / 2;
  return solveSkeleton(
    interpolatePoses(getPose(startIndex), getPose(startIndex + 1), fraction),
    elbowPole,
  );
}

export function solveStill(animation: Animation): Skeleton {
  return solveFrame(animation, animation.stillIndex ?? 1);
}

export function solveFrames(animation: Animation): Skeleton[] {
  const { poses, durationSeconds = DEFAULT_DURATION_SECONDS } = animation;
  const frameCount = Math.round(durationSeconds * FRAMES_PER_SECOND);
  return Array.from({ length: frameCount }, (_, index) =>
    solveFrame(animation, (index / frameCount) * poses.length),
  );
}
