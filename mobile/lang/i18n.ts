import { I18n } from 'i18n-js'
import { LANGUAGES, type Language } from '@/domain/settings/settings'
import * as sections from './messages'

type Sections = typeof sections

/** `section.key`, such as `common.tryAgain`. */
export type MessageKey = { [Name in keyof Sections]: `${Name}.${keyof Sections[Name]['en'] & string}` }[keyof Sections]

export type Translate = (key: MessageKey, parameters?: Record<string, string | number>) => string

const getRussianPluralForm = (count: number): string => {
  const lastDigit = count % 10
  const isTeen = count % 100 >= 11 && count % 100 <= 14
  if (!Number.isInteger(count)) {
    return 'other'
  }
  if (isTeen || lastDigit === 0 || lastDigit > 4) {
    return 'many'
  }
  return lastDigit === 1 ? 'one' : 'few'
}

const getDictionary = (language: Language): object =>
  Object.fromEntries(Object.entries(sections).map(([name, section]) => [name, section[language]]))

export const i18n = new I18n(Object.fromEntries(LANGUAGES.map((language) => [language, getDictionary(language)])))

i18n.pluralization.register('ru', (_i18n, count) => [getRussianPluralForm(count), 'other'])
