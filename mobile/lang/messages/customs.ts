import { defineMessages } from '../defineMessages'

export const customs = defineMessages<never>({ en: {}, ka: {}, ru: {} })
