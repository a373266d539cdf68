import { defineMessages } from '../defineMessages'

export const auction = defineMessages<never>({ en: {}, ka: {}, ru: {} })
