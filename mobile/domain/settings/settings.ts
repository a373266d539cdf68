import { z } from 'zod'
import { MILEAGE_UNITS } from '../vehicle/vehicle'

export const LANGUAGES = ['ka', 'en', 'ru'] as const
export type Language = (typeof LANGUAGES)[number]

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  mileageUnit: z.enum(MILEAGE_UNITS),
  distanceUnit: z.enum(MILEAGE_UNITS),
})

export type Settings = z.infer<typeof settingsSchema>

const isLanguage = (code: string): code is Language => LANGUAGES.some((language) => language === code)

/** The language is the first of `deviceLanguageCodes` that the app has, or else English. */
export const getDefaultSettings = (deviceLanguageCodes: string[]): Settings => ({
  language: deviceLanguageCodes.find(isLanguage) ?? 'en',
  mileageUnit: 'km',
  distanceUnit: 'km',
})
