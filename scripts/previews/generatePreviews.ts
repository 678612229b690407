/** Renders the clip and still of each exercise id in the arguments, or of every bundled exercise. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';

import { PREVIEW_ASPECT_RATIO } from '@Constants/ExercisePreviewFormat';
import { BUNDLED_EXERCISES } from '@Domain/Workouts/Exercises/bundledExercises';

import { FRAMES_PER_SECOND, solveFrames, solveStill } from './animation';
import { ANIMATIONS } from './animations/allAnimations';
import { type ImageFormat, renderSvgFrames } from './renderSvgFrames';

const ASSET_TABLE_PATH = 'app/Constants/ExercisePreviewAssets.ts';
const CLIP_FORMAT: ImageFormat = { width: 576 * PREVIEW_ASPECT_RATIO, height: 576, margin: 26 };
const STILL_FORMAT: ImageFormat = { width: 168, height: 168, margin: 19 };

const ENCODER_ARGUMENTS = [
  '-y -loglevel error',
  `-f rawvideo -pixel_format rgba -video_size ${CLIP_FORMAT.width}x${CLIP_FORMAT.height}`,
  `-framerate ${FRAMES_PER_SECOND} -i -`,
  // Without color tags, players guess the matrix and shift the background color.
  '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-c:v libx264 -profile:v main -pix_fmt yuv420p -crf 28 -movflags +faststart',
].flatMap((line) => line.split(' '));

const getClipPath = (exerciseId: string): string => `Videos/${exerciseId}.mp4`;
const getStillPath = (exerciseId: string): string => `Images/Exercises/${exerciseId}.png`;

async function writePreview(exerciseId: string): Promise<void> {
  const exercise = BUNDLED_EXERCISES.find(({ id }) => id === exerciseId);
  const animation = ANIMATIONS[exerciseId];
  if (!exercise || !animation) {
    throw new Error(
      `exerciseId must have a catalog entry and an animation, received ${exerciseId}`,
    );
  }

  const [still = ''] = renderSvgFrames(
    [solveStill(animation)],
    animation,
    exercise.muscle,
    STILL_FORMAT,
  );
  await sharp(Buffer.from(still))
    .png({ palette: true })
    .toFile(`assets/${getStillPath(exerciseId)}`);

  const frames = renderSvgFrames(solveFrames(animation), animation, exercise.muscle, CLIP_FORMAT);
  const bitmaps = await Promise.all(
    frames.map((frame) => sharp(Buffer.from(frame)).raw().toBuffer()),
  );
  execFileSync('ffmpeg', [...ENCODER_ARGUMENTS, `assets/${getClipPath(exerciseId)}`], {
    input: Buffer.concat(bitmaps),
  });
}

/** Metro bundles only the assets that a literal `require` names. */
async function writeAssetTable(): Promise<void> {
  const buildTable = (getPath: (exerciseId: string) => string): string =>
    BUNDLED_EXERCISES.map(({ id }) => `'${id}': require('@Assets/${getPath(id)}')`).join();
  const source = `// Written by \`npm run generate:previews\`. Do not edit.
    export const EXERCISE_CLIPS: Record<string, number> = {${buildTable(getClipPath)}};

    export const EXERCISE_STILLS: Record<string, number> = {${buildTable(getStillPath)}};`;
  const options = { ...(await resolveConfig(ASSET_TABLE_PATH)), filepath: ASSET_TABLE_PATH };
  writeFileSync(ASSET_TABLE_PATH, await format(source, options));
}

async function generatePreviews(requestedIds: string[]): Promise<void> {
  const exerciseIds =
    requestedIds.length > 0 ? requestedIds : BUNDLED_EXERCISES.map(({ id }) => id);
  for (const exerciseId of exerciseIds) {
    await writePreview(exerciseId);
    console.log(`Rendered ${exerciseId}`);
  }
  await writeAssetTable();
}

void generatePreviews(process.argv.slice(2));
