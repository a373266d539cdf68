import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { showToast } from '@/components/ToastHost'
import { useDependencies, useStores } from '@/context/RuntimeContext'
import type { DecodedVehicle } from '@/domain/vehicle/decodedVehicle'
import { decodeIdentifier } from '@/domain/vehicle/identifier/decodeIdentifier'
import { parseIdentifier, type Identifier } from '@/domain/vehicle/identifier/parseIdentifier'
import type { Vehicle, VehicleDetails } from '@/domain/vehicle/vehicle'
import { createVehicleFormSchema, type VehicleFormValues } from '@/domain/vehicle/vehicleFormSchema'
import { applyDecodedVehicle, createEmptyFormValues, toFormValues } from '@/domain/vehicle/vehicleFormValues'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { useVehicles } from '@/hooks/useVehicles'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { describeInvalidFields } from './describeInvalidFields'

export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, VehicleDetails>

export interface DecodeResult {
  /** The identifier in its canonical spelling. */
  text: string
  identifier: Identifier
  decoded: DecodedVehicle
}

interface VehicleFormControls {
  form: VehicleForm
  decodeResult: DecodeResult | null
  decodeText: (text: string) => void
  saveVehicle: () => void
  isSaving: boolean
}

/** `vehicle` is the one being edited, or undefined for a new one. */
export const useVehicleForm = (vehicle: Vehicle | undefined): VehicleFormControls => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { garage, settings } = useStores()
  const { loadVinTables } = useDependencies()
  const currentYear = useNow().getFullYear()
  const otherVehicles = useVehicles().filter(({ id }) => id !== vehicle?.id)
  const [decodeResult, setDecodeResult] = useState<DecodeResult | null>(null)

  const form: VehicleForm = useForm({
    resolver: zodResolver(createVehicleFormSchema(otherVehicles)),
    defaultValues: vehicle ? toFormValues(vehicle) : createEmptyFormValues(settings.getState().mileageUnit),
  })

  const decodeText = (typedText: string): void => {
    const identifier = parseIdentifier(typedText)
    if (identifier.kind === 'invalid') {
      form.setError('identifier', { type: 'validate' })
      return
    }
    const text = identifier.kind === 'vin' ? identifier.vin : identifier.frameNo
    const decoded = decodeIdentifier(identifier, loadVinTables(), currentYear)
    const values = applyDecodedVehicle(form.getValues(), decoded, decodeResult?.decoded ?? {})
    form.reset({ ...values, identifier: text }, { keepDefaultValues: true })
    setDecodeResult({ text, identifier, decoded })
    Keyboard.dismiss()
  }

  const storeVehicle = async (details: VehicleDetails): Promise<void> => {
    if (vehicle) {
      await garage.getState().updateVehicle(vehicle.id, details)
      navigation.goBack()
    } else {
      navigation.replace('VehicleDetail', { vehicleId: await garage.getState().addVehicle(details) })
    }
  }
  const [saveVehicle, isSaving] = useAsyncAction(
    form.handleSubmit(storeVehicle, (errors) => showToast('danger', describeInvalidFields(t, errors))),
  )

  return { form, decodeResult, decodeText, saveVehicle, isSaving }
}
