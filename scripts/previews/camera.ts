import { rotateVector, type Vector } from './vectors';

/** An orthographic camera. At a yaw of 0 it faces the figure's near side, and at 90 its front. */
export interface View {
  yaw: number;
  pitch: number;
  /** Shapes are painted in ascending order along this axis. */
  depthAxis: Vector;
  isFarSideShaded: boolean;
}

export const VIEWS = {
  side: { yaw: 12, pitch: 9, depthAxis: [0, 0, 1], isFarSideShaded: true },
  angled: { yaw: 28, pitch: 9, depthAxis: [0, 0, 1], isFarSideShaded: true },
  above: { yaw: 18, pitch: 36, depthAxis: [0, 0, 1], isFarSideShaded: true },
  diagonal: { yaw: 52, pitch: 9, depthAxis: [0.8, 0, 0.6], isFarSideShaded: true },
  front: { yaw: 76, pitch: 9, depthAxis: [1, 0, 0], isFarSideShaded: false },
  back: { yaw: -70, pitch: 9, depthAxis: [-1, 0, 0], isFarSideShaded: false },
} satisfies Record<string, View>;

export type ViewName = keyof typeof VIEWS;

/** Returns SVG coordinates, in which y points down. */
export function projectPoint(point: Vector, { yaw, pitch }: View): [x: number, y: number] {
  const [x, y] = rotateVector(rotateVector(point, 'y', -yaw), 'x', pitch);
  return [x, -y];
}
