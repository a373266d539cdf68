import { defineMessages } from '../defineMessages'

export const scanner = defineMessages({ en: { tab: 'Scanner' }, ka: { tab: 'სკანერი' }, ru: { tab: 'Сканер' } })
