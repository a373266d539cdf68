import { defineMessages } from '../defineMessages'

export const symptoms = defineMessages<never>({ en: {}, ka: {}, ru: {} })
