export type SessionRouteParams = {
  SessionEditor: { date: string } | { sessionId: string };
  Session: { sessionId: string };
  WorkoutHistory: undefined;
  ExerciseProgress: { exerciseId: string };
};
