import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

export default defineConfig({ ...journeys, metadata: { shoot: true }, timeout: 900_000 });
