import { spawn, spawnSync, type ChildProcess } from 'node:child_process'
import path from 'node:path'
import { ROOT_DIRECTORY } from '../utils/paths'

const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile')

const hasDesktopBrowser = (): boolean => {
  if (process.platform !== 'linux') {
    return true
  }
  const display = process.env.DISPLAY || process.env.WAYLAND_DISPLAY
  return Boolean(
    display && spawnSync('xdg-settings', ['get', 'default-web-browser'], { encoding: 'utf8' }).stdout?.trim(),
  )
}

/** Expo inherits the terminal, which it needs for its QR code and key commands. */
export const startExpo = (serverPort: string, expoArguments: string[]): ChildProcess => {
  const expoPath = require.resolve('expo/bin/cli', { paths: [MOBILE_DIRECTORY] })
  return spawn(process.execPath, [expoPath, 'start', 'dev', '--dev-client', '--web', ...expoArguments], {
    cwd: MOBILE_DIRECTORY,
    env: {
      // Expo exits when it cannot reach its API or open a browser. The app uses nothing of that API.
      EXPO_OFFLINE: '1',
      BROWSER: hasDesktopBrowser() ? undefined : 'none',
      ...process.env,
      EXPO_PUBLIC_DEV_SERVER_PORT: serverPort,
    },
    stdio: 'inherit',
  })
}
