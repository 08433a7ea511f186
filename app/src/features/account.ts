import { AccountSync } from '@/core/auth/AccountSync';
import type { AppFeature } from './app-feature';

export const accountFeature: AppFeature = { Background: AccountSync };
