import { execFileSync } from 'node:child_process'
import { join } from 'node:path'

/** Runs every config plugin once, without writing files, and passes the result to the workers for `getNativeConfig`. */
const introspectNativeConfig = () => {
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
  const { _internal, ...config } = JSON.parse(output)
  const { ios, android } = _internal.modResults
  process.env.NATIVE_CONFIG = JSON.stringify({
    config,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
  })
}

export default introspectNativeConfig
