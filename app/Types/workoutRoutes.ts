export type WorkoutRouteParams = {
  WorkoutProfile: { isForNewPlan: true } | undefined;
  PlanPreview: undefined;
  ConflictReview: undefined;
};
