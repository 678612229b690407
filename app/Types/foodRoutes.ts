export type FoodRouteParams = { FoodSearch: { date: string }; Water: { date: string } };
