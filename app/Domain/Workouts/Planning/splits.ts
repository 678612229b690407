import type { MovementPattern } from '../exercise';

export interface WorkoutTemplate {
  title: string;
  /** In order of priority: a short session keeps the first ones. */
  patterns: MovementPattern[];
  /** Uses each pattern's second-choice exercise, for variety. */
  isAlternate: boolean;
}

export const FULL_BODY_SPLIT: WorkoutTemplate[] = [
  {
    title: 'Full body A',
    patterns: [
      'squat',
      'horizontalPush',
      'horizontalPull',
      'hinge',
      'core',
      'shoulderRaise',
      'curl',
      'calfRaise',
    ],
    isAlternate: false,
  },
  {
    title: 'Full body B',
    patterns: [
      'hinge',
      'verticalPush',
      'verticalPull',
      'lunge',
      'horizontalPush',
      'horizontalPull',
      'core',
      'tricepsExtension',
    ],
    isAlternate: true,
  },
];

// Upper and lower workouts share no primary muscle, so they fit on consecutive days.
export const UPPER_LOWER_SPLIT: WorkoutTemplate[] = [
  {
    title: 'Upper body A',
    patterns: [
      'horizontalPush',
      'horizontalPull',
      'verticalPush',
      'verticalPull',
      'shoulderRaise',
      'curl',
      'tricepsExtension',
    ],
    isAlternate: false,
  },
  {
    title: 'Lower body A',
    patterns: ['squat', 'hinge', 'lunge', 'core', 'legCurl', 'calfRaise'],
    isAlternate: false,
  },
  {
    title: 'Upper body B',
    patterns: [
      'horizontalPush',
      'verticalPull',
      'horizontalPull',
      'verticalPush',
      'shoulderRaise',
      'tricepsExtension',
      'curl',
    ],
    isAlternate: true,
  },
  {
    title: 'Lower body B',
    patterns: ['hinge', 'squat', 'lunge', 'core', 'calfRaise', 'carry'],
    isAlternate: true,
  },
];
