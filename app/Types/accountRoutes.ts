export type AccountRouteParams = {
  SignIn: undefined;
  Account: undefined;
  DisplayName: undefined;
  Subscription: undefined;
  Privacy: undefined;
  About: undefined;
};
