import { defineMessages } from '../defineMessages'

export const documents = defineMessages<never>({ en: {}, ka: {}, ru: {} })
