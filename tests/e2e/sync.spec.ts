import { startSignedIn } from './support/accountActions';
import { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function addWater(app: AppPage, amount: string) {
  await app.openTab('Food');
  await app.pressControl(new RegExp(`Add ${amount}`));
}

async function syncNow(app: AppPage) {
  await app.openTab('More');
  await app.pressControl(/^Sync/);
  await app.pressControl('Sync now');
}

async function expectWaterTotal(app: AppPage, total: RegExp) {
  await app.openTab('Food');
  await expect(app.getText(total)).toBeVisible();
}

test('two phones share one account, until one of them deletes it', async ({ app, browser }) => {
  const otherContext = await browser.newContext();
  const otherApp = new AppPage(await otherContext.newPage());
  const email = await startSignedIn(app);

  await test.step('turning sync on uploads existing records', async () => {
    await addWater(app, '250 ml');
    await app.openTab('More');
    await app.pressControl(/^Sync/);
    await app.pressControl('Account sync');
    await expect(app.getText(/^Last synced today/)).toBeVisible();
    await app.expectAccessible();
    await app.pressControl('Back');
  });

  await test.step('the second phone pulls them at sign-in', async () => {
    await startSignedIn(otherApp, { email });
    await expectWaterTotal(otherApp, /^250 of 2,000 ml/);
  });

  await test.step('an offline edit reaches the first phone after a reconnect', async () => {
    await otherContext.setOffline(true);
    await addWater(otherApp, '500 ml');
    await otherApp.openTab('More');
    await expect(otherApp.getText(/^1 change waiting/)).toBeVisible();
    await expect(otherApp.getControl('Retry')).toBeVisible();
    await otherApp.expectAccessible();

    await otherContext.setOffline(false);
    await expect(otherApp.getText(/^No changes waiting/)).toBeVisible();
    await syncNow(app);
    await app.pressControl('Back');
    await expectWaterTotal(app, /^750 of 2,000 ml/);
  });

  await test.step('the first phone deletes the account and erases its data', async () => {
    await app.openTab('More');
    await app.pressControl(/^Your account/);
    await app.pressControl('Delete account');
    await app.pressControl('Erase it');
    await app.expectAccessible();
    await app.pressControl('Delete my account');
    await app.pressControl('Delete');
    await expectWaterTotal(app, /^0 of 2,000 ml/);
  });

  await test.step('the second phone keeps its data as a guest', async () => {
    await syncNow(otherApp);
    await expect(otherApp.getText('Account deleted')).toBeVisible();
    await otherApp.expectAccessible();
    await otherApp.pressControl('Continue as guest');
    await expectWaterTotal(otherApp, /^750 of 2,000 ml/);
  });

  await otherContext.close();
});
