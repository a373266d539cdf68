import { defineMessages } from '../defineMessages'

export const qrCard = defineMessages<never>({ en: {}, ka: {}, ru: {} })
