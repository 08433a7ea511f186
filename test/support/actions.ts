import type { Locator, Page } from '@playwright/test';
import { TEST_PIN } from '../../dev/logins';

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });
export const tab = (scope: Scope, name: Name) => scope.getByRole('tab', { name });
export const field = (scope: Scope, name: Name) =>
  scope.getByRole('textbox', { name, exact: true });
/** A `Detail` line or `CopyCard`, by its label. */
export const detail = (scope: Scope, name: Name) => scope.getByRole('group', { name, exact: true });
export const text = (scope: Scope, words: Name) =>
  scope.getByText(words).filter({ visible: true }).last();
export const tap = (scope: Scope, name: Name) => button(scope, name).first().click();

export async function enterPin(page: Page, pin = TEST_PIN) {
  for (const digit of pin) await button(page, digit).last().click();
}
