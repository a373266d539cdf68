import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { Font, parse } from 'opentype.js'
import { compress } from 'wawoff2'
import { clearFontTimestamps } from './clearFontTimestamps'

const STYLE_NAMES = ['Regular', 'SemiBold']

/** The app's name, the language switch, digits and punctuation appear in every language. */
const SHARED_CHARACTERS = 'Car Value Navigator ქარ EN РУ 0123456789.,:’\u00A0'

const ALPHABETS = {
  ka: 'აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰ',
  en: 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ',
  ru: 'абвгдеёжзийклмнопрстуфхцчшщъыьэюяАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЭЮЯ',
}

const createSubset = (font: Font, styleName: string, characters: string): Font =>
  new Font({
    familyName: 'FiraGO',
    styleName,
    unitsPerEm: font.unitsPerEm,
    ascender: font.ascender,
    descender: font.descender,
    glyphs: [font.glyphs.get(0), ...[...new Set(characters)].map((character) => font.charToGlyph(character))],
  })

/** Cuts the app's font down to one alphabet a file, so that the passer-by's page stays under 30 kB with its fonts. */
export const buildPageFonts = async (inputDirectory: string, outputDirectory: string): Promise<void> => {
  await mkdir(outputDirectory, { recursive: true })
  await copyFile(path.join(inputDirectory, 'OFL.txt'), path.join(outputDirectory, 'OFL.txt'))

  for (const styleName of STYLE_NAMES) {
    const font = parse(new Uint8Array(await readFile(path.join(inputDirectory, `FiraGO-${styleName}.ttf`))).buffer)
    for (const [language, alphabet] of Object.entries(ALPHABETS)) {
      const subset = createSubset(font, styleName, SHARED_CHARACTERS + alphabet)
      const woff2 = await compress(clearFontTimestamps(Buffer.from(subset.toArrayBuffer())))
      await writeFile(path.join(outputDirectory, `FiraGO-${styleName}-${language}.woff2`), woff2)
    }
  }
}
