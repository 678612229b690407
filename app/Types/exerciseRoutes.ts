export type ExerciseRouteParams = { Exercises: undefined; ExerciseDetail: { exerciseId: string } };
