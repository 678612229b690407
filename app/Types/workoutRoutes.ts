export type WorkoutRouteParams = {
  WorkoutProfile: undefined;
  PlanPreview: undefined;
  ConflictReview: undefined;
};
