import type { ReactElement } from 'react'
import AppText from '@/components/AppText'
import CostCard from '@/components/costs/CostCard'
import IconButton from '@/components/IconButton'
import ScrollScreen from '@/components/layout/ScrollScreen'
import { useStores } from '@/context/RuntimeContext'
import { getRateTable } from '@/domain/customs/rateTables'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useShareText } from '@/hooks/useShareText'
import { useVehicle } from '@/hooks/useVehicles'
import { formatTetri } from '@/lang/formatMoney'
import type { ScreenProps } from '@/navigation/routeTypes'
import CustomsFields from './CustomsFields'
import CustomsWarnings from './CustomsWarnings'
import { formatSharedEstimate, listExplainedParts } from './describeEstimate'
import EstimateFooter from './EstimateFooter'
import TotalByYearChart from './TotalByYearChart'
import { useCustomsForm } from './useCustomsForm'

const NO_AMOUNT = '—'

const CustomsScreen = ({ navigation, route }: ScreenProps<'Customs'>): ReactElement => {
  const locale = useLocale()
  const { t, formatDate } = locale
  const { customs } = useStores()
  const { runWithAccess } = useAccess()
  const shareText = useShareText()
  const vehicle = useVehicle(route.params?.vehicleId)
  const form = useCustomsForm(route.params?.input ?? vehicle, vehicle?.id ?? null)
  const { estimate, isEngineValid } = form

  const [saveEstimate, isSaving] = useAsyncAction(async () => {
    await customs.getState().saveEstimate(estimate, form.values.vehicleId)
    navigation.navigate('SavedEstimates')
  })

  const totalText = isEngineValid ? formatTetri(locale, estimate.totalTetri) : NO_AMOUNT
  const parts = listExplainedParts(locale, estimate).map((part) =>
    isEngineValid ? part : { ...part, amountText: NO_AMOUNT },
  )
  const actions = (
    <>
      <IconButton
        icon="bookmark-multiple-outline"
        label={t('customs.savedEstimates')}
        color="onAppBar"
        onPress={() => navigation.navigate('SavedEstimates')}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        color="onAppBar"
        isDisabled={!isEngineValid}
        onPress={() => shareText(formatSharedEstimate(locale, estimate))}
      />
    </>
  )
  const footer = (
    <EstimateFooter
      totalText={totalText}
      canSave={isEngineValid}
      isSaving={isSaving}
      onSave={() => runWithAccess('customs', saveEstimate)}
    />
  )

  return (
    <ScrollScreen title={t('customs.title')} actions={actions} footer={footer}>
      <CostCard label={t('customs.total')} totalText={totalText} parts={parts} />
      <CustomsWarnings estimate={estimate} />
      <CustomsFields form={form} />
      {isEngineValid && <TotalByYearChart estimate={estimate} />}
      <AppText variant="caption" color="textSecondary">
        {t('customs.disclaimer', { date: formatDate(getRateTable(estimate.importDate).effectiveFrom) })}
      </AppText>
    </ScrollScreen>
  )
}

export default CustomsScreen
