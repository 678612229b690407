import { z } from 'zod';

export const muscleSchema = z.enum([
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'lowerBack',
  'glutes',
  'quads',
  'hamstrings',
  'calves',
  'fullBody',
]);

/** What provides the resistance. */
export const equipmentSchema = z.enum([
  'bodyweight',
  'dumbbells',
  'barbell',
  'kettlebell',
  'bands',
  'machines',
]);

/** What an exercise needs besides its resistance. */
const stationSchema = z.enum(['bench', 'pullUpBar']);

/** What a workout profile lists as available. */
export const ownedEquipmentSchema = z.enum([...equipmentSchema.options, ...stationSchema.options]);

export const movementPatternSchema = z.enum([
  'squat',
  'lunge',
  'hinge',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
  'curl',
  'tricepsExtension',
  'shoulderRaise',
  'legCurl',
  'calfRaise',
  'core',
  'carry',
  'conditioning',
  'other',
]);

/** In ascending order. */
export const experienceSchema = z.enum(['new', 'some', 'advanced']);

export const measureSchema = z.enum(['reps', 'seconds']);

export type Muscle = z.infer<typeof muscleSchema>;
export type Equipment = z.infer<typeof equipmentSchema>;
export type OwnedEquipment = z.infer<typeof ownedEquipmentSchema>;
export type MovementPattern = z.infer<typeof movementPatternSchema>;
export type Experience = z.infer<typeof experienceSchema>;
export type Measure = z.infer<typeof measureSchema>;

export interface Exercise {
  id: string;
  name: string;
  /** The primary muscle. */
  muscle: Muscle;
  secondaryMuscles: readonly Muscle[];
  equipment: Equipment;
  station?: z.infer<typeof stationSchema>;
  /** `other` for every exercise that is not bundled. */
  pattern: MovementPattern;
  isMultiJoint: boolean;
  minExperience: Experience;
  /** The unit in which a set is counted. */
  measure: Measure;
  /** Whether a set's count applies to each side. */
  isPerSide: boolean;
  cues: readonly string[];
}

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  core: 'Core',
  lowerBack: 'Lower back',
  glutes: 'Glutes',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  calves: 'Calves',
  fullBody: 'Full body',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  bodyweight: 'Bodyweight',
  dumbbells: 'Dumbbells',
  barbell: 'Barbell',
  kettlebell: 'Kettlebell',
  bands: 'Bands',
  machines: 'Machines',
};

export const OWNED_EQUIPMENT_LABELS: Record<OwnedEquipment, string> = {
  ...EQUIPMENT_LABELS,
  barbell: 'Barbell and rack',
  bench: 'Bench',
  pullUpBar: 'Pull-up bar',
};

export const MOVEMENT_PATTERN_LABELS: Record<MovementPattern, string> = {
  squat: 'Squat',
  lunge: 'Lunge',
  hinge: 'Hip hinge',
  horizontalPush: 'Chest push',
  verticalPush: 'Overhead push',
  horizontalPull: 'Row',
  verticalPull: 'Overhead pull',
  curl: 'Arm curl',
  tricepsExtension: 'Arm extension',
  shoulderRaise: 'Shoulder raise',
  legCurl: 'Leg curl',
  calfRaise: 'Calf raise',
  core: 'Core',
  carry: 'Carry',
  conditioning: 'Cardio',
  other: 'Other',
};

export const EXPERIENCE_LABELS: Record<Experience, string> = {
  new: 'Beginner',
  some: 'Intermediate',
  advanced: 'Advanced',
};

/** Bodyweight is always available. A bench or a pull-up bar has to be in `ownedEquipment`. */
export function hasRequiredEquipment(
  { equipment, station }: Exercise,
  ownedEquipment: readonly OwnedEquipment[],
): boolean {
  return (
    (equipment === 'bodyweight' || ownedEquipment.includes(equipment)) &&
    (station === undefined || ownedEquipment.includes(station))
  );
}

export function hasRequiredExperience(exercise: Exercise, experience: Experience): boolean {
  const levels = experienceSchema.options;
  return levels.indexOf(experience) >= levels.indexOf(exercise.minExperience);
}
