import { sortBy } from 'es-toolkit';

import { MINUTES_PER_DAY, toClockMinutes } from '@Utils/clockTimes';
import type { IsoDate } from '@Utils/dates';
import type { Interval } from '@Utils/intervals';

import type { CalendarBlock } from './calendarBlocks';

/** The part of a block within one day. `start` and `end` are minutes since midnight. */
export interface DaySegment extends Interval {
  block: CalendarBlock;
  laneIndex: number;
  laneCount: number;
}

/** Clips `blocks` to `date`, and puts overlapping ones side by side. */
export function layOutDaySegments(blocks: readonly CalendarBlock[], date: IsoDate): DaySegment[] {
  const dayStart = toClockMinutes(`${date}T00:00`);
  const clippedBlocks = blocks.flatMap((block) => {
    if (!block.interval) return [];
    const start = Math.max(block.interval.start - dayStart, 0);
    const end = Math.min(block.interval.end - dayStart, MINUTES_PER_DAY);
    return start < end ? { block, start, end } : [];
  });

  // Segments that overlap, directly or through another, share one array of lane end times.
  let laneEnds: number[] = [];
  return sortBy(clippedBlocks, ['start'])
    .map((segment) => {
      if (laneEnds.every((end) => end <= segment.start)) laneEnds = [];
      const freeLaneIndex = laneEnds.findIndex((end) => end <= segment.start);
      const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
      laneEnds[laneIndex] = segment.end;
      return { segment, laneIndex, lanes: laneEnds };
    })
    .map(({ segment, laneIndex, lanes }) => ({ ...segment, laneIndex, laneCount: lanes.length }));
}
