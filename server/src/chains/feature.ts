import type { Feature } from '../runtime/feature';
import { chainMigrations } from './tables';

export const chainsFeature: Feature = { name: 'chains', migrations: chainMigrations };
