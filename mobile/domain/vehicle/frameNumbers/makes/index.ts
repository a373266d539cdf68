import type { FrameTable } from '../frameTable'
import { CHEVROLET } from './chevrolet'
import { DAIHATSU } from './daihatsu'
import { HONDA } from './honda'
import { ISUZU } from './isuzu'
import { LEXUS } from './lexus'
import { MAZDA } from './mazda'
import { MITSUBISHI } from './mitsubishi'
import { NISSAN } from './nissan'
import { SUBARU } from './subaru'
import { SUZUKI } from './suzuki'
import { TOYOTA_CARS } from './toyotaCars'
import { TOYOTA_UTILITY_VEHICLES } from './toyotaUtilityVehicles'

export const FRAME_TABLES: FrameTable[] = [
  TOYOTA_CARS,
  TOYOTA_UTILITY_VEHICLES,
  LEXUS,
  HONDA,
  NISSAN,
  MAZDA,
  MITSUBISHI,
  SUBARU,
  SUZUKI,
  DAIHATSU,
  ISUZU,
  CHEVROLET,
]
