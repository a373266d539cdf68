import { defineMessages } from '../defineMessages'

export const mapPack = defineMessages<never>({ en: {}, ka: {}, ru: {} })
