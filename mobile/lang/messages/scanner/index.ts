import { defineMessages } from '../../defineMessages'
import { connect } from './connect'
import { liveData } from './liveData'
import { overview } from './overview'
import { prePurchase } from './prePurchase'
import { result } from './result'

export const scanner = defineMessages({
  en: { ...overview.en, ...connect.en, ...result.en, ...liveData.en, ...prePurchase.en },
  ka: { ...overview.ka, ...connect.ka, ...result.ka, ...liveData.ka, ...prePurchase.ka },
  ru: { ...overview.ru, ...connect.ru, ...result.ru, ...liveData.ru, ...prePurchase.ru },
})
