import type { Language } from '../settings/settings'

/** A name in each app language. The builder fills a language that the data lacks, so none is empty. */
export type LocalizedName = Record<Language, string>
