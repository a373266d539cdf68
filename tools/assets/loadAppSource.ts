import { createRequire } from 'node:module'
import path from 'node:path'
import { build } from 'esbuild'
import { ROOT_DIRECTORY } from '../utils/paths'

/**
 * Returns the export `exportName` of `source`, a module whose imports resolve from `mobile/`.
 * It is bundled with the browser builds of the app's libraries, which render HTML with inline SVG.
 */
export const loadAppSource = async <Export>(exportName: string, source: string): Promise<Export> => {
  const bundlePath = path.join(ROOT_DIRECTORY, `.cache/assets/${exportName}.cjs`)
  await build({
    stdin: { contents: source, resolveDir: path.join(ROOT_DIRECTORY, 'mobile') },
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    jsx: 'automatic',
    bundle: true,
    platform: 'node',
    outfile: bundlePath,
  })
  return createRequire(bundlePath)(bundlePath)[exportName]
}
