import { defineMessages } from '../defineMessages'

export const widgets = defineMessages<never>({ en: {}, ka: {}, ru: {} })
