import type { VinFormat } from '../vinFormat'
import { AUDI_FORMATS } from './audi'
import { BMW_FORMATS } from './bmw'
import { CHEVROLET_DAEWOO_FORMATS } from './chevroletDaewoo'
import { FIAT_FORMATS } from './fiat'
import { FORD_FORMATS } from './ford'
import { HONDA_FORMATS } from './honda'
import { HYUNDAI_FORMATS } from './hyundai'
import { KIA_FORMATS } from './kia'
import { LADA_FORMATS } from './lada'
import { LAND_ROVER_FORMATS } from './landRover'
import { LEXUS_FORMATS } from './lexus'
import { MAZDA_FORMATS } from './mazda'
import { MERCEDES_BENZ_FORMATS } from './mercedesBenz'
import { MITSUBISHI_FORMATS } from './mitsubishi'
import { NISSAN_FORMATS } from './nissan'
import { OPEL_FORMATS } from './opel'
import { PEUGEOT_CITROEN_FORMATS } from './peugeotCitroen'
import { PORSCHE_FORMATS } from './porsche'
import { RENAULT_FORMATS } from './renault'
import { SEAT_FORMATS } from './seat'
import { SKODA_FORMATS } from './skoda'
import { SSANGYONG_FORMATS } from './ssangYong'
import { SUBARU_FORMATS } from './subaru'
import { SUZUKI_FORMATS } from './suzuki'
import { TOYOTA_FORMATS } from './toyota'
import { VOLKSWAGEN_FORMATS } from './volkswagen'
import { VOLVO_FORMATS } from './volvo'

/** The first format whose pattern matches a VIN decodes it. */
export const VIN_FORMATS: VinFormat[] = [
  ...AUDI_FORMATS,
  ...BMW_FORMATS,
  ...CHEVROLET_DAEWOO_FORMATS,
  ...FIAT_FORMATS,
  ...FORD_FORMATS,
  ...HONDA_FORMATS,
  ...HYUNDAI_FORMATS,
  ...KIA_FORMATS,
  ...LADA_FORMATS,
  ...LAND_ROVER_FORMATS,
  ...LEXUS_FORMATS,
  ...MAZDA_FORMATS,
  ...MERCEDES_BENZ_FORMATS,
  ...MITSUBISHI_FORMATS,
  ...NISSAN_FORMATS,
  ...OPEL_FORMATS,
  ...PEUGEOT_CITROEN_FORMATS,
  ...PORSCHE_FORMATS,
  ...RENAULT_FORMATS,
  ...SEAT_FORMATS,
  ...SKODA_FORMATS,
  ...SSANGYONG_FORMATS,
  ...SUBARU_FORMATS,
  ...SUZUKI_FORMATS,
  ...TOYOTA_FORMATS,
  ...VOLKSWAGEN_FORMATS,
  ...VOLVO_FORMATS,
]
