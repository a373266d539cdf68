import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { decompress } from 'wawoff2'

const WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600 }

/** Converts FiraGO from WOFF2 to TTF, the format that Android loads, and copies its licence. */
export const buildFonts = async (outputDirectory: string): Promise<void> => {
  const packageDirectory = path.dirname(require.resolve('@fontsource/firago/package.json'))
  await mkdir(outputDirectory, { recursive: true })
  await copyFile(path.join(packageDirectory, 'LICENSE'), path.join(outputDirectory, 'OFL.txt'))

  for (const [styleName, weight] of Object.entries(WEIGHTS)) {
    // The package's "latin" file is the complete font, with Georgian and Cyrillic.
    const woff2 = await readFile(path.join(packageDirectory, `files/firago-latin-${weight}-normal.woff2`))
    await writeFile(path.join(outputDirectory, `FiraGO-${styleName}.ttf`), await decompress(woff2))
  }
}
