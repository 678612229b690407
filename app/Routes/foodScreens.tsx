export const foodScreens = <></>;
