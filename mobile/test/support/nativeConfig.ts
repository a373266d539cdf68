import { execFileSync } from 'node:child_process'
import { join } from 'node:path'

/** Runs every config plugin without writing files, and returns the native configuration that results. */
export const getNativeConfig = () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1' },
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  )
  const config = JSON.parse(output)
  const { ios, android } = config._internal.modResults
  return { config, infoPlist: ios.infoPlist, entitlements: ios.entitlements, manifest: android.manifest.manifest }
}

/** The permissions that the app's own manifest adds. */
export const listAndroidPermissions = (manifest) =>
  manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name'])
