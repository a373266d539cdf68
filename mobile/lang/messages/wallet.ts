import { defineMessages } from '../defineMessages'

export const wallet = defineMessages<never>({ en: {}, ka: {}, ru: {} })
