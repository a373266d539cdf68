import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ChoiceChip from '@/components/ChoiceChip'
import { SPACING } from '@/config/theme.config'
import type { Currency } from '@/domain/wallet/budget'
import { useLocale } from '@/hooks/useLocale'
import { formatUsd } from '@/lang/formatMoney'
import type { TypedBudget } from './BudgetField'

interface BudgetPresetsProps {
  currency: Currency
  onSelect: (budget: TypedBudget) => void
}

const PRESET_AMOUNTS: Record<Currency, number[]> = {
  GEL: [20_000, 30_000, 45_000, 70_000],
  USD: [7000, 12_000, 17_000, 25_000],
}

const BudgetPresets = ({ currency, onSelect }: BudgetPresetsProps): ReactElement => {
  const locale = useLocale()
  return (
    <View style={styles.presets}>
      {PRESET_AMOUNTS[currency].map((amount) => (
        <ChoiceChip
          key={amount}
          label={currency === 'GEL' ? locale.formatGel(amount) : formatUsd(locale, amount)}
          onPress={() => onSelect({ text: String(amount), currency })}
          style={styles.preset}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: { flexGrow: 1, minWidth: '40%', justifyContent: 'center' },
})

export default BudgetPresets
