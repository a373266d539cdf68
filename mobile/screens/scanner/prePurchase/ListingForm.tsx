import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { Keyboard } from 'react-native'
import ActionButton from '@/components/ActionButton'
import DiscardGuard from '@/components/forms/DiscardGuard'
import FormMileageField from '@/components/forms/FormMileageField'
import IdentifierInput from '@/components/forms/IdentifierInput'
import { useStores } from '@/context/RuntimeContext'
import { listingFormSchema, toListingFormValues } from '@/domain/obd/listingForm'
import type { ListingClaims, Scan } from '@/domain/obd/scan'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useScanAccess } from '../useScanAccess'

interface ListingFormProps {
  scan: Scan
}

const ListingForm = ({ scan }: ListingFormProps): ReactElement => {
  const { t } = useLocale()
  const { scans } = useStores()
  const runPaidAction = useScanAccess(scan)
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues: toListingFormValues(scan),
  })
  const vin = useController({ control, name: 'listingVin' })

  const storeClaims = async (claims: ListingClaims): Promise<void> => {
    Keyboard.dismiss()
    await scans.getState().saveScan({ ...scan, ...claims })
    reset(toListingFormValues(claims))
  }
  const [saveClaims, isSaving] = useAsyncAction(handleSubmit(storeClaims))
  const compareListing = (): void => runPaidAction(saveClaims)

  return (
    <>
      <FormMileageField
        control={control}
        name="listingMileage"
        unitName="listingUnit"
        label={t('scanner.listingMileage')}
        onSubmitEditing={compareListing}
      />
      {scan.vinRead !== null && (
        <IdentifierInput
          label={t('scanner.listingVin')}
          value={vin.field.value}
          isInvalid={vin.fieldState.invalid}
          errorMessage={t('scanner.invalidListingVin')}
          onChangeText={vin.field.onChange}
          onSubmit={compareListing}
        />
      )}
      <ActionButton
        label={t('scanner.compare')}
        isBusy={isSaving}
        isDisabled={!formState.isDirty}
        onPress={compareListing}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !scan.isSample} />
    </>
  )
}

export default ListingForm
