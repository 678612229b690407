import { expect, test } from './support/fixtures';

test('an exercise found by search plays its preview', async ({ app }) => {
  await app.startAsGuest();
  await app.openTab('Workouts');
  await app.pressControl(/Exercises/);
  await app.fillField('Search exercises', 'pushups');
  await app.pressControl('Push-up');

  const video = app.page.getByRole('img', { name: 'Push-up preview' }).locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
  await app.expectAccessible();
});
