export type ExerciseRouteParams = {
  Exercises: undefined;
  ExerciseDetail: { exerciseId: string };
  /** Creates the custom exercise if `exerciseId` is not stored. */
  ExerciseEditor: { exerciseId: string; initialName?: string };
  /** Opened through `useExercisePicker`. */
  ExercisePicker: { requestId: string; replacedExerciseId?: string };
};
