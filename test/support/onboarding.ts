import { expect, type Page } from '@playwright/test';
import type { World } from '../../dev/world/world';
import { enterPin, field, tab, tap, text } from './actions';

/** The words of the recovery phrase on screen. */
export async function readPhrase(page: Page) {
  const cards = page.getByRole('listitem');
  await expect(cards.first()).toBeVisible();
  return (await cards.allTextContents()).map((card) => card.replace(/^\d+/, '')).join(' ');
}

export async function answerQuiz(page: Page, phrase: string) {
  const questions = field(page, /^Word \d+$/);
  await expect(questions).toHaveCount(3);
  for (const question of await questions.all()) {
    const position = Number((await question.getAttribute('aria-label')).split(' ')[1]);
    await question.fill(phrase.split(' ')[position - 1]);
  }
}

export async function choosePin(page: Page, pin?: string) {
  await expect(text(page, 'Choose a PIN')).toBeVisible();
  await enterPin(page, pin);
  await enterPin(page, pin);
}

/** From the start screen to the sign-in screen. Returns the new phrase. */
export async function createWallet(page: Page) {
  await tap(page, 'Create wallet');
  const phrase = await readPhrase(page);
  await tap(page, 'I have written them down');
  await answerQuiz(page, phrase);
  await tap(page, 'Continue');
  await choosePin(page);
  await expect(field(page, 'Email')).toBeVisible();
  return phrase;
}

/** From the start screen to the sign-in screen, with every account that is found. */
export async function importWallet(page: Page, phrase: string) {
  await tap(page, 'Import wallet');
  await field(page, 'Recovery phrase').fill(phrase);
  await tap(page, 'Continue');
  const next = page.getByRole('heading', { name: /Your accounts|Choose a PIN/ });
  if ((await next.textContent()) === 'Your accounts') await tap(page, /^Add \d+ account/);
  await choosePin(page);
  await expect(field(page, 'Email')).toBeVisible();
}

/** Asks for a code on the email form on screen, and types it from the mailbox. */
export async function confirmEmail(page: Page, world: World, email: string) {
  await field(page, 'Email').fill(email);
  await tap(page, 'Send code');
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(world.inbox.latestCode(email));
}

/** From the sign-in screen that ends onboarding, to Home. */
export async function signIn(page: Page, world: World, email: string) {
  await confirmEmail(page, world, email);
  await tap(page, 'Open my wallet');
  await expect(tab(page, 'Wallet')).toBeVisible();
}
