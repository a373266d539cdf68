import { LANGUAGES, type Language } from '../../mobile/domain/settings/settings'

export interface Variant {
  name: string
  language: Language
  colorScheme: 'light' | 'dark'
  viewport: { width: number; height: number }
}

const ASPECT_RATIO = 844 / 390
const VARIANT_PATTERN = /^(ka|en|ru)-(light|dark)-(\d+)(?:x(\d+))?$/

/** Shows what the others scroll out of view, in the language with the longest words. */
const TALL_VARIANT_NAME = 'ka-light-320x1550'

const DEFAULT_VARIANT_NAMES = [390, 320]
  .flatMap((width) => LANGUAGES.flatMap((language) => [`${language}-light-${width}`, `${language}-dark-${width}`]))
  .concat(TALL_VARIANT_NAME)

const parseVariant = (name: string): Variant => {
  const match = VARIANT_PATTERN.exec(name)
  if (!match) {
    throw new Error(`SCREENSHOT_VARIANTS has "${name}"; expected <language>-<theme>-<width>[x<height>]`)
  }
  const [, language, colorScheme, width, height] = match
  return {
    name,
    language: language as Language,
    colorScheme: colorScheme as Variant['colorScheme'],
    viewport: { width: Number(width), height: Number(height ?? Math.round(Number(width) * ASPECT_RATIO)) },
  }
}

export const VARIANTS = (process.env.SCREENSHOT_VARIANTS?.split(',') ?? DEFAULT_VARIANT_NAMES).map(parseVariant)
