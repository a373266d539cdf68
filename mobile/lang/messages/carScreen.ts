import { defineMessages } from '../defineMessages'

export const carScreen = defineMessages<never>({ en: {}, ka: {}, ru: {} })
