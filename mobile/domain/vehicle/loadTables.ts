/* eslint-disable @typescript-eslint/no-require-imports -- keeps the tables out of startup under any bundler */
// Metro evaluates each table on the first call and caches it.
import type { FrameTable } from './frameNumbers/frameTable'
import type { VinFormat } from './typeCodes/vinFormat'
import type { BodyType } from './vehicle'

export const loadVinFormats = (): VinFormat[] => require('./typeCodes/makes').VIN_FORMATS

export const loadFrameTables = (): FrameTable[] => require('./frameNumbers/makes').FRAME_TABLES

export const loadWmisByMake = (): Record<string, string> => require('./identifier/wmiMakes').WMIS_BY_MAKE

export const loadAdditionalModels = (): Record<string, Partial<Record<BodyType, string>>> =>
  require('./catalog/additionalModels').ADDITIONAL_MODELS
