/** The native configuration that results from all config plugins. Only tests under `test/plugins/` can read it. */
export const getNativeConfig = () => JSON.parse(process.env.NATIVE_CONFIG)

/** The permissions that the app's own manifest adds. */
export const listAndroidPermissions = (manifest) =>
  manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name'])
