import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results',
  projects: [
    { name: 'pt-320', use: { locale: 'pt-BR', viewport: { width: 320, height: 568 } } },
    { name: 'en-390', use: { locale: 'en-US', deviceScaleFactor: 2 } },
    { name: 'es-tablet', use: { locale: 'es-ES', viewport: { width: 820, height: 1180 } } },
  ],
});
