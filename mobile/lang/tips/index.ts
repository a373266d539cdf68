import type { TipCollection } from '@/domain/tips/selectTip'
import { ALL_YEAR_TIPS } from './allYear'
import { AUTUMN_TIPS } from './autumn'
import { SPRING_TIPS } from './spring'
import { SUMMER_TIPS } from './summer'
import { WINTER_TIPS } from './winter'

export const TIPS: TipCollection = {
  allYear: ALL_YEAR_TIPS,
  winter: WINTER_TIPS,
  spring: SPRING_TIPS,
  summer: SUMMER_TIPS,
  autumn: AUTUMN_TIPS,
}
