import { defineMessages } from '../defineMessages'

export const priceHistory = defineMessages<never>({ en: {}, ka: {}, ru: {} })
