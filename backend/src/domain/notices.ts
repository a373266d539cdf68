export const LANGUAGES = ['ka', 'en', 'ru'] as const
export const NOTICE_REASONS = ['blocking', 'lightsOn', 'windowOpen', 'alarm', 'towing', 'damage'] as const

export type Language = (typeof LANGUAGES)[number]
export type NoticeReason = (typeof NOTICE_REASONS)[number]

/** The limit of one card, over a sliding window. */
export const NOTICES_PER_HOUR = 3

/** An app that first syncs later than this does not receive the news item. */
export const NEWS_LIFETIME_DAYS = 30
