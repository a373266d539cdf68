import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import { FIRST_REGISTRABLE_YEAR, getJanuaryStep, type JanuaryStep } from '@/domain/customs/customsAdvice'
import type { CustomsEstimate } from '@/domain/customs/estimateCustoms'
import { getCalendarYear } from '@/domain/dates/calendarDate'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { formatTetri } from '@/lang/formatMoney'
import type { Locale } from '@/lang/locale'

interface CustomsWarningsProps {
  estimate: CustomsEstimate
}

const describeStep = (locale: Locale, { date, age, changeTetri, isRateIncrease }: JanuaryStep): string => {
  const amount = formatTetri(locale, Math.abs(changeTetri))
  if (isRateIncrease) {
    return locale.t('customs.rateIncrease', { year: getCalendarYear(date), age, amount })
  }
  return locale.t(changeTetri > 0 ? 'customs.stepMore' : 'customs.stepLess', { amount })
}

const CustomsWarnings = ({ estimate }: CustomsWarningsProps): ReactElement => {
  const locale = useLocale()
  const step = getJanuaryStep(estimate, useToday())
  return (
    <>
      {step && <Banner tone="warning" icon="calendar-alert" message={describeStep(locale, step)} />}
      {estimate.year < FIRST_REGISTRABLE_YEAR && estimate.fuel !== 'electric' && (
        <Banner tone="danger" message={locale.t('customs.notRegistrable', { year: FIRST_REGISTRABLE_YEAR })} />
      )}
    </>
  )
}

export default CustomsWarnings
