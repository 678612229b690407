/** Fixed equipment, which is drawn behind the figure. */
import { range } from 'es-toolkit';

import { COLORS, createPanel, createShape, type Shape } from './shapes';
import type { Vector } from './vectors';

export function drawBeam(start: Vector, end: Vector): Shape {
  return createShape([start, end], 6, COLORS.frame);
}

export function drawPost(top: Vector): Shape {
  return drawBeam([top[0], 2, top[2]], top);
}

export function drawPad(startX: number, startY: number, endX: number, endY: number): Shape {
  return createPanel([startX, startY, 0], [endX, endY, 0], 14, 7, COLORS.pad);
}

export function drawBench(startX: number, endX: number, height = 39): Shape[] {
  const legs = [startX + 6, endX - 6].map((x) => drawPost([x, height, 0]));
  return [...legs, drawPad(startX, height, endX, height)];
}

export function drawSeat(): Shape[] {
  return [drawPad(-14, 45, -22, 110), ...drawBench(-12, 26)];
}

export function drawWall(x: number): Shape {
  return createPanel([x, 2, 0], [x, 175, 0], 38, 4, COLORS.frame);
}

export function drawFixedBar(x: number, height: number): Shape[] {
  const ends: Vector[] = [
    [x, height, -58],
    [x, height, 58],
  ];
  return [...ends.map(drawPost), createShape(ends, 4, COLORS.weight)];
}

/** A column with a weight stack and a pulley. */
export function drawCableTower(pulley: Vector): Shape[] {
  const [x, , z] = pulley;
  const plates = range(34, 76, 8).map((y) =>
    createShape(
      [
        [x - 6, y, z + 9],
        [x + 6, y, z - 9],
      ],
      6,
      COLORS.pad,
    ),
  );
  return [drawPost([x, 190, z]), ...plates, createShape([pulley], 11, COLORS.weightEdge)];
}
