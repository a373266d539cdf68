import { defineMessages } from '../defineMessages'

export const deadlines = defineMessages({ en: { tab: 'Calendar' }, ka: { tab: 'კალენდარი' }, ru: { tab: 'Календарь' } })
