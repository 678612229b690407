import { test as baseTest } from '@playwright/test';

import { AppPage } from './AppPage';

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, provideFixture) => provideFixture(new AppPage(page)),
});
