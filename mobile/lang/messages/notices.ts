import { defineMessages } from '../defineMessages'

export const notices = defineMessages<never>({ en: {}, ka: {}, ru: {} })
