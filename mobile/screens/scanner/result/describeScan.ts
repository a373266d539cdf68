import { CODE_KINDS, listCodes, type Scan } from '@/domain/obd/scan'
import { getBatteryState } from '@/domain/obd/verdict/battery'
import { findClearSigns } from '@/domain/obd/verdict/prePurchase'
import { findMostUrgentCode, listStopReasons } from '@/domain/obd/verdict/verdict'
import type { TroubleCode } from '@/domain/troubleCodes/troubleCode'
import { getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import type { MessageKey } from '@/lang/i18n'
import type { Locale } from '@/lang/locale'
import { getVerdictStyle } from '../verdictStyles'

/** The usual title of `caution` invites driving, which would contradict a code's advice to stop. */
export const getVerdictTitleKey = ({ verdict }: Scan, troubleCodes: TroubleCode[]): MessageKey =>
  verdict === 'caution' && listStopReasons(troubleCodes).length > 0
    ? 'scanner.verdict_cautionWithStopAdvice'
    : getVerdictStyle(verdict).titleKey

/** The sentence below the verdict. */
export const getAdviceKey = (scan: Scan, troubleCodes: TroubleCode[]): MessageKey => {
  switch (scan.verdict) {
    case 'ok':
      if (scan.isAfterClear) {
        return 'scanner.advice_afterClear'
      }
      return findClearSigns(scan) === 'found' ? 'scanner.advice_recentlyCleared' : 'scanner.advice_noFault'
    case 'caution': {
      if (listStopReasons(troubleCodes).length > 0) {
        return 'scanner.advice_cautionWithStopAdvice'
      }
      const urgency = findMostUrgentCode(troubleCodes)?.urgency
      return urgency ? `troubleCodes.urgencyMessage_${urgency}` : 'scanner.advice_lightWithoutCode'
    }
    case 'stop':
      return 'scanner.advice_stop'
    case null:
      return 'scanner.advice_incomplete'
  }
}

export const formatLight = ({ milOn }: Scan, { t }: Locale): string | null =>
  milOn === null ? null : t(milOn ? 'scanner.lightOn' : 'scanner.lightOff')

export const formatVoltage = ({ batteryV }: Scan, { t, formatQuantity }: Locale): string | null =>
  batteryV === null ? null : formatQuantity(batteryV, t('scanner.unit_V'), 1)

export const formatReadiness = ({ readiness }: Scan, { t }: Locale): string | null =>
  readiness &&
  t('scanner.countOfTotal', {
    done: readiness.complete.length,
    total: readiness.complete.length + readiness.incomplete.length,
  })

export const describeBattery = ({ batteryV, isEngineRunning }: Scan, { t }: Locale): string | null => {
  if (batteryV === null) {
    return null
  }
  const stateText = t(`scanner.battery_${getBatteryState(batteryV, isEngineRunning)}`)
  const engineText = t(isEngineRunning ? 'scanner.engineRunning' : 'scanner.engineStopped')
  return isEngineRunning === null ? stateText : `${stateText} ${engineText}`
}

/** The plain text that a driver sends to a mechanic. */
export const formatScanReport = (
  scan: Scan,
  troubleCodes: TroubleCode[],
  vehicle: Vehicle | undefined,
  locale: Locale,
): string => {
  const { t, language, formatDate, formatMileage } = locale
  const formatField = (labelKey: MessageKey, value: string | null | undefined): string =>
    value ? `${t(labelKey)}: ${value}` : ''

  const codeParagraphs = CODE_KINDS.map((kind) => {
    const lines = troubleCodes
      .filter(({ code }) => scan.codes[kind]?.includes(code))
      .map(({ code, meaning }) => `${code} — ${meaning[language]}`)
    return lines.length > 0 ? [`${t(`scanner.codes_${kind}`, { count: lines.length })}:`, ...lines] : []
  })
  const voltage = formatVoltage(scan, locale)

  const paragraphs = [
    [scan.isSample && t('scanner.sampleNotice')],
    [
      formatField('scanner.reportTitle', formatDate(scan.scannedAt, 'd MMMM yyyy, HH:mm')),
      formatField('vehicle.vehicle', vehicle && `${getVehicleName(vehicle)} ${vehicle.year}`),
      formatField('vehicle.vin', scan.vinRead),
      scan.odometerKm !== null && formatField('vehicle.mileage', formatMileage(scan.odometerKm, 'km')),
    ],
    [
      t(getVerdictTitleKey(scan, troubleCodes)),
      ...listStopReasons(troubleCodes).map((reason) => t(`troubleCodes.stop_${reason}`)),
      t(getAdviceKey(scan, troubleCodes)),
    ],
    [scan.isComplete && listCodes(scan).length === 0 && t('scanner.noCodes')],
    ...codeParagraphs,
    [
      formatField('scanner.light', formatLight(scan, locale)),
      formatField('scanner.battery', voltage && `${voltage}. ${describeBattery(scan, locale)}`),
      formatField('scanner.testsReady', formatReadiness(scan, locale)),
      formatField(
        'scanner.monitorState_incomplete',
        scan.readiness?.incomplete.map((monitor) => t(`scanner.monitor_${monitor}`)).join(', '),
      ),
    ],
    [t('scanner.disclaimer')],
  ]
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n')
}
