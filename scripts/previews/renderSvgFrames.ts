import { sortBy } from 'es-toolkit';

import { PREVIEW_BACKGROUND_COLOR } from '@Constants/ExercisePreviewFormat';
import type { Muscle } from '@Domain/Workouts/exercise';

import type { Animation } from './animation';
import { projectPoint, type View, VIEWS } from './camera';
import { drawFigure } from './figure';
import { COLORS, createPanel, type Shape } from './shapes';
import type { Skeleton } from './skeleton';
import { getDotProduct, type Vector } from './vectors';

export interface ImageFormat {
  /** In pixels. */
  width: number;
  height: number;
  /** In scene centimeters. */
  margin: number;
}

function getExtent(values: number[]): { center: number; size: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, size: max - min };
}

/** A mat under the origin and whatever touches the floor. */
function drawFloor(scenePoints: Vector[]): Shape {
  const points: Vector[] = [[0, 0, 0], ...scenePoints.filter(([, y]) => y < 15)];
  const length = getExtent(points.map(([x]) => x));
  const width = getExtent(points.map(([, , z]) => z));
  const halfLength = Math.max(length.size / 2 + 8, 40);
  return createPanel(
    [length.center - halfLength, 0, width.center],
    [length.center + halfLength, 0, width.center],
    Math.max(width.size / 2, 40),
    10,
    COLORS.floor,
  );
}

function fitViewBox(points: Vector[], view: View, { width, height, margin }: ImageFormat): string {
  const projectedPoints = points.map((point) => projectPoint(point, view));
  const horizontal = getExtent(projectedPoints.map(([x]) => x));
  const vertical = getExtent(projectedPoints.map(([, y]) => y));
  const scale = Math.max(
    (horizontal.size + 2 * margin) / width,
    (vertical.size + 2 * margin) / height,
  );
  return [
    horizontal.center - (width * scale) / 2,
    vertical.center - (height * scale) / 2,
    width * scale,
    height * scale,
  ].join(' ');
}

function renderShape({ points, width, color }: Shape, view: View): string {
  const path = points.map((point) => projectPoint(point, view).join(' ')).join('L');
  return `<path d="M${path}Z" fill="${color}" stroke="${color}" stroke-width="${width}"/>`;
}

/** Returns one SVG document per skeleton, all with the framing that fits the whole movement. */
export function renderSvgFrames(
  skeletons: Skeleton[],
  animation: Animation,
  muscle: Muscle,
  format: ImageFormat,
): string[] {
  const { equipment, scenery = [] } = animation;
  const view: View = VIEWS[animation.view ?? 'side'];
  const frames = skeletons.map((skeleton) => {
    const shapes = [
      ...drawFigure(skeleton, muscle, view.isFarSideShaded),
      ...(equipment?.(skeleton) ?? []),
    ];
    return [...scenery, ...sortBy(shapes, [({ anchor }) => getDotProduct(anchor, view.depthAxis)])];
  });
  const points = frames.flat().flatMap((shape) => shape.points);
  const floor = drawFloor(points);
  const viewBox = fitViewBox(points, view, format);

  return frames.map(
    (shapes) =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="${format.width}" height="${format.height}"
        viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">
        <circle r="1000" fill="${PREVIEW_BACKGROUND_COLOR}"/>
        ${[floor, ...shapes].map((shape) => renderShape(shape, view)).join('')}
      </svg>`,
  );
}
