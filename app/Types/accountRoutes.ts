export type AccountRouteParams = { SignIn: undefined; Subscription: undefined };
