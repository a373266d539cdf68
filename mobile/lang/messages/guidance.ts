import { defineMessages } from '../defineMessages'

export const guidance = defineMessages<never>({ en: {}, ka: {}, ru: {} })
