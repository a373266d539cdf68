import { defineConfig } from '@playwright/test'
import { SAMPLE_PACK_DIRECTORY } from '../tools/dev/mapPacks'
import { getPackDirectory } from '../tools/mapPack/packDirectory'
import { findChromium } from './support/findChromium'
import { PREVIEW_PORT, SERVER_PORT } from './support/ports'

export default defineConfig({
  outputDir: 'output/results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Tbilisi',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  webServer: [
    {
      command: 'node --import tsx ../tools/dev/sampleMap/index.ts && npm run dev:throwaway --prefix ../backend',
      env: {
        PORT: String(SERVER_PORT),
        MAP_PACK_DIR: process.env.MAP_PACK_DIR ? getPackDirectory() : SAMPLE_PACK_DIRECTORY,
      },
      url: `http://localhost:${SERVER_PORT}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `npm run preview --prefix ../mobile/dev -- --port ${PREVIEW_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      port: PREVIEW_PORT,
      timeout: 600_000,
    },
  ],
})
