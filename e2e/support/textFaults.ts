import type { Page } from '@playwright/test'
import type { Language } from '../../mobile/domain/settings/settings'
import { i18n } from '../../mobile/lang/i18n'
import { measureTexts } from './measureTexts'

const listMessages = (entry: string | object): string[] =>
  typeof entry === 'string' ? [entry] : Object.values(entry).flatMap(listMessages)

/**
 * Lists the text of the top screen that overflows, is broken inside a word or is not in `language`.
 * A name or a note may be truncated; one of the app's own messages may not.
 */
export const listTextFaults = async (page: Page, language: Language): Promise<string[]> => {
  const messages = new Set(listMessages(i18n.translations[language]))
  const englishMessages = new Set(listMessages(i18n.translations.en))
  const measuredTexts = await page.evaluate(measureTexts)
  return measuredTexts.flatMap(({ text, brokenWords, isOverflowing, isTruncated }) => [
    ...brokenWords.map((word) => `broken word: ${word}`),
    ...(isOverflowing ? [`overflowing: ${text}`] : []),
    ...(isTruncated && messages.has(text) ? [`truncated: ${text}`] : []),
    ...(englishMessages.has(text) && !messages.has(text) ? [`untranslated: ${text}`] : []),
  ])
}
