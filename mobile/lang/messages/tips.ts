import { defineMessages } from '../defineMessages'

export const tips = defineMessages({
  en: { title: 'Tip of the day' },
  ka: { title: 'დღის რჩევა' },
  ru: { title: 'Совет дня' },
})
