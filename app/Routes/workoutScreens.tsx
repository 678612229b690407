export const workoutScreens = <></>;
