import { defineMessages } from '../defineMessages'

export const map = defineMessages({ en: { tab: 'Navigator' }, ka: { tab: 'ნავიგატორი' }, ru: { tab: 'Навигатор' } })
