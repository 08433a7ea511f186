import { setAssetPaused } from '@sycee/domain/api/custody-console';
import { onTestFinished } from 'vitest';
import type { World } from './world';

/** Pauses the asset as an operator, and resumes it when the current test ends. */
export async function pauseAssetDuringTest(world: World, assetId: string): Promise<void> {
  const operator = await world.signUp({ role: 'operator' });
  async function setPaused(paused: boolean): Promise<void> {
    const body = { paused, note: 'Maintenance' };
    await operator.call(setAssetPaused, { params: { id: assetId }, body });
  }
  await setPaused(true);
  onTestFinished(() => setPaused(false));
}
