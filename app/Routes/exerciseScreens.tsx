export const exerciseScreens = <></>;
