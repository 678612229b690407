export const assistantScreens = <></>;
