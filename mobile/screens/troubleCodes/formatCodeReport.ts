import type { TroubleCode } from '@/domain/troubleCodes/troubleCode'
import type { Locale } from '@/lang/locale'

/** The plain text that a driver sends to a mechanic. */
export const formatCodeReport = (troubleCode: TroubleCode, { t, language }: Locale): string => {
  const { code, kind, meaning, isMeaningConfirmed, causes } = troubleCode
  const heading = `${code} — ${meaning[language]}`
  if (kind !== 'standard') {
    return heading
  }
  return [
    heading,
    ...(isMeaningConfirmed ? [] : [t('troubleCodes.variesByMake')]),
    '',
    `${t('troubleCodes.causes')}:`,
    ...causes.map((cause, index) => `${index + 1}. ${cause[language]}`),
  ].join('\n')
}
