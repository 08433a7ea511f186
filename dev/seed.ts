import { devFeatures } from './features/all';
import { type LoginName, testLogins } from './logins';
import type { TestUser } from './world/test-user';
import type { World } from './world/world';

export type Logins = Record<LoginName, TestUser>;
export type SeedName = keyof typeof devFeatures;

export const DEV_CHAINS = ['ethereum', 'base', 'bsc', 'bitcoin', 'litecoin', 'tron'];

export const signInLogins = async (world: World): Promise<Logins> => ({
  holder: await world.signUp(testLogins.holder),
  trader: await world.signUp(testLogins.trader),
  merchant: await world.signUp(testLogins.merchant),
  operator: await world.signUp({ ...testLogins.operator, role: 'operator' }),
});

/** Fills a new world that runs `DEV_CHAINS` with the sample data of every feature, or of some. */
export async function seedWorld(world: World, only?: SeedName[]): Promise<Logins> {
  const logins = await signInLogins(world);
  const chosen = only?.map((name) => devFeatures[name]) ?? Object.values(devFeatures);
  for (const feature of chosen) await feature.seed?.(world, logins);
  return logins;
}
