import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import AppText from '@/components/AppText'
import TextField from '@/components/forms/TextField'
import UnitToggle from '@/components/forms/UnitToggle'
import { TEXT_STYLES } from '@/config/theme.config'
import { MAX_BUDGET_GEL, MIN_BUDGET_GEL, type Currency } from '@/domain/wallet/budget'
import { useLocale } from '@/hooks/useLocale'

export interface TypedBudget {
  text: string
  currency: Currency
}

interface BudgetFieldProps {
  budget: TypedBudget
  /** `budget` in lari, or null when it is not valid. */
  budgetGel: number | null
  usdRate: number
  onChange: (budget: TypedBudget) => void
}

const CURRENCY_LABELS: Record<Currency, string> = { GEL: 'GEL ₾', USD: 'USD $' }

const BudgetField = ({ budget: { text, currency }, budgetGel, usdRate, onChange }: BudgetFieldProps): ReactElement => {
  const { t, formatGel } = useLocale()
  const [wasBlurred, setWasBlurred] = useState(false)
  const isInvalid = wasBlurred && text !== '' && budgetGel === null

  return (
    <>
      <TextField
        label={t('wallet.budget')}
        keyboardType="number-pad"
        placeholder="0"
        style={styles.amount}
        value={text}
        onChangeText={(nextText) => onChange({ text: nextText, currency })}
        onBlur={() => setWasBlurred(true)}
        error={
          isInvalid
            ? t('wallet.invalidBudget', { min: formatGel(MIN_BUDGET_GEL), max: formatGel(MAX_BUDGET_GEL) })
            : undefined
        }
        trailing={
          <UnitToggle
            unitLabel={CURRENCY_LABELS[currency]}
            hint={t('wallet.switchCurrency')}
            onPress={() => onChange({ text, currency: currency === 'GEL' ? 'USD' : 'GEL' })}
          />
        }
      />
      {currency === 'USD' && budgetGel !== null && (
        <AppText variant="caption" color="textSecondary">
          {t('wallet.converted', { amount: formatGel(budgetGel), rate: formatGel(usdRate, 4) })}
        </AppText>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  amount: { fontFamily: TEXT_STYLES.title.fontFamily, fontSize: TEXT_STYLES.title.fontSize },
})

export default BudgetField
