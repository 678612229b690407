import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** User actions on the browser preview, by accessible name. */
export class AppPage {
  constructor(readonly page: Page) {}

  getControl(name: string | RegExp) {
    return (['button', 'radio', 'checkbox', 'switch'] as const)
      .map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((first, second) => first.or(second))
      .last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressControl(name: string | RegExp) {
    await this.getControl(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async pickValue(label: string, value: string) {
    await this.pressControl(new RegExp(`^${label}: `));
    await this.page.getByLabel(`${label} picker`).fill(value);
    await this.pressControl('Done');
  }

  async startAsGuest() {
    await this.page.goto('/');
    await this.pressControl('Continue as guest');
  }

  async loadSampleData() {
    await this.pressControl('Dev menu');
    await this.pressControl('Load sample data');
  }

  async expectAccessible() {
    // Otherwise axe can measure contrast in the middle of a fade.
    await this.page.addStyleTag({ content: '* { animation-duration: 0s !important }' });
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      // Calendar cells show abbreviations, which their accessible names spell out.
      .disableRules('label-content-name-mismatch')
      .analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
  }
}
