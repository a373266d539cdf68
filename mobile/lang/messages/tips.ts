import { defineMessages } from '../defineMessages'

export const tips = defineMessages<never>({ en: {}, ka: {}, ru: {} })
