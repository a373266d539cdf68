import type { Language } from '@/domain/settings/settings'

/** A text, or its plural forms, which the `count` parameter selects. Georgian nouns stay singular after a number. */
type Message = string | { one: string; few?: string; many?: string; other: string }

type Messages<Key extends string> = Record<Key, Message>

/** Declares a feature's texts. The compiler requires `ka` and `ru` to have exactly the keys of `en`. */
export const defineMessages = <Key extends string>(messages: {
  en: Messages<Key>
  ka: Messages<NoInfer<Key>>
  ru: Messages<NoInfer<Key>>
}): Record<Language, Messages<Key>> => messages
