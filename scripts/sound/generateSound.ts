/** Synthesizes the rest timer's two-note chime with ffmpeg. */
import { execFileSync } from 'node:child_process';

function buildNoteExpression(frequency: number, startSeconds: number): string {
  const elapsed = `(t-${startSeconds})`;
  return `0.45*gte(t,${startSeconds})*sin(2*PI*${frequency}*${elapsed})*exp(-8*${elapsed})`;
}

const chime = `${buildNoteExpression(880, 0)}+${buildNoteExpression(1318.5, 0.18)}`;

execFileSync('ffmpeg', [
  ...['-y', '-loglevel', 'error', '-f', 'lavfi'],
  ...['-i', `aevalsrc='${chime}':sample_rate=22050:duration=0.9`],
  ...['-bitexact', 'assets/Sounds/rest-end.wav'],
]);
