import { defineMessages } from '../defineMessages'

export const parking = defineMessages<never>({ en: {}, ka: {}, ru: {} })
