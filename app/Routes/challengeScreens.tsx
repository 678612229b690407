export const challengeScreens = <></>;
