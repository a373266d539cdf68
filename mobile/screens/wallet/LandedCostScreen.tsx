import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import CostCard from '@/components/costs/CostCard'
import SelectField from '@/components/forms/SelectField'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import type { ColorName } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import { TETRI_PER_GEL } from '@/domain/customs/estimateCustoms'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { getImportTerms, planImport } from '@/domain/wallet/importPlan'
import type { LandedCostItem } from '@/domain/wallet/landedCost'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { formatUsd } from '@/lang/formatMoney'
import { formatEngine } from '@/lang/formatVehicle'
import { joinCaption } from '@/lang/locale'
import type { ScreenProps } from '@/navigation/routeTypes'
import BidRows from './BidRows'
import ImportTermsBanner from './ImportTermsBanner'
import { useOpenListings } from './useOpenListings'

const ITEM_COLORS: Record<LandedCostItem['name'], ColorName> = {
  bid: 'brand',
  auctionFees: 'brandTint',
  freight: 'info',
  port: 'textSecondary',
  broker: 'outlineStrong',
  customs: 'success',
  repair: 'warning',
}

const LandedCostScreen = ({ navigation, route }: ScreenProps<'LandedCost'>): ReactElement => {
  const locale = useLocale()
  const { t, formatGel } = locale
  const { model, budgetGel } = route.params
  const openListings = useOpenListings(model)
  const [variant, setVariant] = useState(model.variants[0])
  const assumptions = useStore(useStores().wallet, (state) => state.assumptions)
  const terms = getImportTerms(budgetGel, assumptions, useToday())
  const { customs, highestBidUsd, landedCost } = planImport(variant, terms)
  const hasTypicalBid = variant.typicalBidUsd !== null

  const variantOptions = model.variants.map((value) => ({
    value,
    label: joinCaption(value.year, formatEngine(locale, value.engineCc, value.fuel)),
  }))
  const parts = landedCost.items.map(({ name, amountTetri, amountUsd }) => ({
    label: t(`wallet.${name}`),
    color: ITEM_COLORS[name],
    amount: amountTetri,
    amountText: formatGel(amountTetri / TETRI_PER_GEL),
    caption: amountUsd ? formatUsd(locale, amountUsd) : undefined,
  }))

  return (
    <ScrollScreen title={getVehicleName(model)}>
      <SelectField label={t('wallet.variant')} options={variantOptions} value={variant} onChange={setVariant} />
      {landedCost.totalTetri > budgetGel * TETRI_PER_GEL && <Banner tone="warning" message={t('wallet.overBudget')} />}
      <CostCard
        label={t(hasTypicalBid ? 'wallet.landedCost' : 'wallet.landedAtHighestBid')}
        totalText={formatGel(landedCost.totalTetri / TETRI_PER_GEL)}
        parts={parts}
      />
      <ListCard>
        <BidRows variant={variant} highestBidUsd={highestBidUsd} />
        {variant.localMedianGel !== null && (
          <ListRow title={t('wallet.localListings')} onPress={() => openListings(variant.year)} />
        )}
        <ListRow
          title={t('wallet.customsDetails')}
          onPress={() => navigation.navigate('Customs', { input: customs })}
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary">
        {hasTypicalBid ? t('wallet.saleCount', { count: variant.saleCount }) : t('wallet.fewSales')}
      </AppText>
      <ImportTermsBanner terms={terms} />
    </ScrollScreen>
  )
}

export default LandedCostScreen
