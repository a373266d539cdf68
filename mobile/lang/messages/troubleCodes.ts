import { defineMessages } from '../defineMessages'

export const troubleCodes = defineMessages<never>({ en: {}, ka: {}, ru: {} })
