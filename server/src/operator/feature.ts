import type { Feature } from '../runtime/feature';
import { operatorMigrations } from './tables';

export const operatorFeature: Feature = { name: 'operator', migrations: operatorMigrations };
