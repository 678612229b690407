import { defineExercises } from './defineExercises';

export const HINGE_EXERCISES = defineExercises(
  {
    pattern: 'hinge',
    muscle: 'hamstrings',
    secondaryMuscles: ['glutes', 'lowerBack'],
    isMultiJoint: true,
  },
  [
    {
      id: 'barbell-romanian-deadlift',
      name: 'Barbell Romanian deadlift',
      equipment: 'barbell',
      cues: [
        'Hold the bar at your thighs with soft knees.',
        'Push your hips back and slide the bar below your knees.',
        'Keep your back flat as you stand.',
      ],
    },
    {
      id: 'barbell-deadlift',
      name: 'Barbell deadlift',
      equipment: 'barbell',
      secondaryMuscles: ['glutes', 'lowerBack', 'quads'],
      minExperience: 'some',
      cues: [
        'Stand with the bar over the middle of your feet.',
        'Grip it, flatten your back and brace.',
        'Push the floor away, keeping the bar against your legs.',
      ],
    },
    {
      id: 'dumbbell-romanian-deadlift',
      name: 'Dumbbell Romanian deadlift',
      equipment: 'dumbbells',
      cues: [
        'Hold the dumbbells in front of your thighs.',
        'Push your hips back until your hamstrings stretch.',
        'Squeeze your glutes to stand.',
      ],
    },
    {
      id: 'kettlebell-deadlift',
      name: 'Kettlebell deadlift',
      equipment: 'kettlebell',
      cues: [
        'Stand with the kettlebell between your feet.',
        'Reach it by pushing your hips back.',
        'Stand tall with straight arms and a flat back.',
      ],
    },
    {
      id: 'barbell-hip-thrust',
      name: 'Barbell hip thrust',
      equipment: 'barbell',
      station: 'bench',
      muscle: 'glutes',
      secondaryMuscles: ['hamstrings'],
      minExperience: 'some',
      cues: [
        'Lean your upper back on a bench, with a padded bar on your hips.',
        'Lift until your body is level from shoulders to knees.',
        'Keep your ribs down and pause at the top.',
      ],
    },
    {
      id: 'kettlebell-swing',
      name: 'Kettlebell swing',
      equipment: 'kettlebell',
      muscle: 'glutes',
      secondaryMuscles: ['hamstrings', 'lowerBack'],
      minExperience: 'some',
      cues: [
        'Swing the kettlebell back between your thighs.',
        'Snap your hips forward so it floats to chest height.',
        'Let your hips do the work, not your arms.',
      ],
    },
    {
      id: 'cable-pull-through',
      name: 'Cable pull-through',
      equipment: 'machines',
      muscle: 'glutes',
      secondaryMuscles: ['hamstrings', 'lowerBack'],
      cues: [
        'Face away from a low pulley, with the rope between your legs.',
        'Let it draw your hips back.',
        'Stand by squeezing your glutes.',
      ],
    },
    {
      id: 'band-deadlift',
      name: 'Band deadlift',
      equipment: 'bands',
      cues: [
        'Stand on the band and hold it short enough to be taut.',
        'Push your hips back with a flat back.',
        'Stand tall without leaning backward.',
      ],
    },
    {
      id: 'single-leg-deadlift',
      name: 'Single-leg deadlift',
      equipment: 'bodyweight',
      minExperience: 'some',
      isPerSide: true,
      cues: [
        'Balance on one leg with a soft knee.',
        'Tip forward as the other leg reaches back.',
        'Keep your hips level as you return.',
      ],
    },
    {
      id: 'single-leg-glute-bridge',
      name: 'Single-leg glute bridge',
      equipment: 'bodyweight',
      muscle: 'glutes',
      secondaryMuscles: ['hamstrings', 'core'],
      minExperience: 'some',
      isPerSide: true,
      cues: [
        'Lie on your back with one foot planted and one leg straight.',
        'Press through your heel to lift your hips.',
        'Keep both sides of your hips level.',
      ],
    },
    {
      id: 'glute-bridge',
      name: 'Glute bridge',
      equipment: 'bodyweight',
      muscle: 'glutes',
      secondaryMuscles: ['hamstrings'],
      cues: [
        'Lie on your back with your knees bent and feet flat.',
        'Lift your hips in line with your knees and shoulders.',
        'Squeeze your glutes, then lower slowly.',
      ],
    },
  ],
);
