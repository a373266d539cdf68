import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useStore } from 'zustand'
import ActionButton from '@/components/ActionButton'
import AppText from '@/components/AppText'
import DiscardGuard from '@/components/forms/DiscardGuard'
import FieldRow from '@/components/forms/FieldRow'
import FormChipGroup from '@/components/forms/FormChipGroup'
import FormTextField from '@/components/forms/FormTextField'
import ScrollScreen from '@/components/layout/ScrollScreen'
import SectionHeader from '@/components/SectionHeader'
import TextButton from '@/components/TextButton'
import { useStores } from '@/context/RuntimeContext'
import {
  assumptionsFormSchema,
  DEFAULT_ASSUMPTIONS,
  DEFAULT_FREIGHT_DATE,
  DEFAULT_USD_RATE_DATE,
  FREIGHT_PRESETS,
  toAssumptionsFormValues,
} from '@/domain/wallet/importAssumptions'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'

const AssumptionsScreen = ({ navigation }: ScreenProps<'ImportAssumptions'>): ReactElement => {
  const { t, formatDate } = useLocale()
  const { assumptions, saveAssumptions } = useStore(useStores().wallet)
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(assumptionsFormSchema),
    defaultValues: toAssumptionsFormValues(assumptions),
  })
  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit((values) => saveAssumptions(values).then(navigation.goBack)),
  )

  const costProps = { control, unit: '$', keyboardType: 'number-pad', errorMessage: t('wallet.invalidCost') } as const
  const freightOptions = FREIGHT_PRESETS.map(({ origin, freightUsd }) => ({
    value: String(freightUsd),
    label: t(`wallet.${origin}`),
  }))
  const defaultDates = {
    rateDate: formatDate(DEFAULT_USD_RATE_DATE),
    freightDate: formatDate(DEFAULT_FREIGHT_DATE, 'LLLL yyyy'),
  }

  return (
    <ScrollScreen
      title={t('wallet.assumptions')}
      footer={<ActionButton label={t('common.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="usdRate"
        label={t('wallet.usdRate')}
        unit="₾"
        keyboardType="decimal-pad"
        errorMessage={t('wallet.invalidRate')}
      />
      <FormChipGroup control={control} name="freightUsd" label={t('wallet.origin')} options={freightOptions} />
      <FieldRow>
        <FormTextField {...costProps} name="freightUsd" label={t('wallet.freight')} />
        <FormTextField
          control={control}
          name="transitDayCount"
          label={t('wallet.transitDayCount')}
          keyboardType="number-pad"
          errorMessage={t('wallet.invalidDayCount')}
        />
      </FieldRow>
      <SectionHeader title={t('wallet.afterArrival')} />
      <FieldRow>
        <FormTextField {...costProps} name="portUsd" label={t('wallet.port')} />
        <FormTextField {...costProps} name="brokerUsd" label={t('wallet.broker')} />
      </FieldRow>
      <FormTextField {...costProps} name="repairUsd" label={t('wallet.repair')} />
      <AppText variant="caption" color="textSecondary">
        {t('wallet.defaults', defaultDates)}
      </AppText>
      <TextButton
        label={t('wallet.resetAssumptions')}
        onPress={() => reset(toAssumptionsFormValues(DEFAULT_ASSUMPTIONS), { keepDefaultValues: true })}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isSaving} />
    </ScrollScreen>
  )
}

export default AssumptionsScreen
