import { I18n } from 'i18n-js'

import type { Language } from '@/domain/notices'
import { type MessageKey, MESSAGES } from '@/lang/messages'

const i18n = new I18n(MESSAGES)

export const translateMessage = (language: Language, key: MessageKey, parameters?: object): string =>
  i18n.t(key, { ...parameters, locale: language })
