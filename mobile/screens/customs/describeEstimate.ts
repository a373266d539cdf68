import type { CostPart } from '@/components/costs/CostRow'
import {
  getCustomsAge,
  getDutyCharge,
  getExciseCharge,
  type Charge,
  type CustomsEstimate,
} from '@/domain/customs/estimateCustoms'
import { FEE_NAMES, getRateTable } from '@/domain/customs/rateTables'
import { formatTetri } from '@/lang/formatMoney'
import { formatEngine } from '@/lang/formatVehicle'
import { joinCaption, type Locale } from '@/lang/locale'

/** "2,000 cc × 1.50 ₾ × 40%". A flat charge has no arithmetic. */
const listFormulaLines = (locale: Locale, charge: Charge): string[] => {
  if ('flatTetri' in charge) {
    return []
  }
  const product = `${locale.formatQuantity(charge.cc, locale.t('common.cc'))} × ${formatTetri(locale, charge.tetriPerCc)}`
  return [charge.percent === 100 ? product : `${product} × ${charge.percent}%`]
}

const listExciseNotes = ({ t }: Locale, estimate: CustomsEstimate, charge: Charge): string[] => {
  if (estimate.fuel === 'electric' || 'flatTetri' in charge) {
    return [t('customs.electricRightHand')]
  }
  const ageNote = t('customs.ageRate', { count: getCustomsAge(estimate) })
  const { percent } = charge
  return percent === 100
    ? [ageNote]
    : [ageNote, t(percent < 100 ? 'customs.hybridNote' : 'customs.rightHandNote', { percent })]
}

export const listEstimateParts = (locale: Locale, estimate: CustomsEstimate): CostPart[] => {
  const createPart = (name: 'excise' | 'duty' | 'fees', color: CostPart['color']): CostPart => {
    const amount = estimate[`${name}Tetri`]
    return { label: locale.t(`customs.${name}`), color, amount, amountText: formatTetri(locale, amount) }
  }
  return [createPart('excise', 'brand'), createPart('duty', 'info'), createPart('fees', 'textSecondary')]
}

/** The parts with their arithmetic by the bundled tables, so not for a saved estimate, whose table may have changed. */
export const listExplainedParts = (locale: Locale, estimate: CustomsEstimate): CostPart[] => {
  const { t } = locale
  const table = getRateTable(estimate.importDate)
  const exciseCharge = getExciseCharge(estimate, table)
  const dutyNote =
    estimate.fuel === 'electric'
      ? t('customs.electricFree')
      : t('customs.dutyNote', { percent: table.dutyPercentPerYear })
  const [excise, duty, fees] = listEstimateParts(locale, estimate)
  return [
    {
      ...excise,
      detailLines: [...listFormulaLines(locale, exciseCharge), ...listExciseNotes(locale, estimate, exciseCharge)],
    },
    { ...duty, detailLines: [...listFormulaLines(locale, getDutyCharge(estimate, table)), dutyNote] },
    {
      ...fees,
      detailLines: FEE_NAMES.map((name) => `${t(`customs.${name}`)}: ${formatTetri(locale, table.feesTetri[name])}`),
    },
  ]
}

export const describeEstimateVehicle = (
  locale: Locale,
  { year, engineCc, fuel, steeringSide }: CustomsEstimate,
): string => joinCaption(year, formatEngine(locale, engineCc, fuel), locale.t(`vehicle.${steeringSide}`))

export const formatSharedEstimate = (locale: Locale, estimate: CustomsEstimate): string => {
  const { t, formatDate } = locale
  return [
    `${t('customs.title')}: ${describeEstimateVehicle(locale, estimate)}`,
    `${t('customs.importDate')}: ${formatDate(estimate.importDate)}`,
    ...listEstimateParts(locale, estimate).map(({ label, amountText }) => `${label}: ${amountText}`),
    `${t('customs.total')}: ${formatTetri(locale, estimate.totalTetri)}`,
    t('customs.rateTable', { version: estimate.rateTableVersion }),
  ].join('\n')
}
