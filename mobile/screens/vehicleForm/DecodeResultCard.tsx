import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import ArtworkRow from '@/components/ArtworkRow'
import Banner from '@/components/Banner'
import Card from '@/components/Card'
import StatusChip from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import { listPossibleModels } from '@/domain/vehicle/decodedVehicle'
import { getBuildCountry } from '@/domain/vehicle/identifier/buildCountry'
import { useLocale } from '@/hooks/useLocale'
import ModelCandidatePicker from './ModelCandidatePicker'
import type { DecodeResult, VehicleForm } from './useVehicleForm'

interface DecodeResultCardProps {
  form: VehicleForm
  result: DecodeResult
}

const DecodeResultCard = ({ form, result: { identifier, decoded } }: DecodeResultCardProps): ReactElement => {
  const { t } = useLocale()
  const country = getBuildCountry(identifier)
  const [model, bodyType] = useWatch({ control: form.control, name: ['model', 'bodyType'] })
  const possibleModels = listPossibleModels(decoded)
  const isComplete =
    possibleModels.length > 0 && decoded.year && decoded.fuel && (decoded.engineCc || decoded.fuel === 'electric')

  return (
    <>
      {identifier.kind === 'vin' && !identifier.hasValidCheckDigit && (
        <Banner tone="warning" message={t('vehicleForm.badCheckDigit')} />
      )}
      {decoded.make !== undefined && (
        <Card>
          <ArtworkRow bodyType={bodyType} paint="silver" maxArtworkWidth={150}>
            <View style={styles.chip}>
              <StatusChip tone="success" icon="check" label={t('vehicleForm.decoded')} />
            </View>
            <AppText variant="heading">
              {possibleModels.includes(model) ? `${decoded.make} ${model}` : decoded.make}
            </AppText>
            {country && (
              <AppText variant="caption" color="textSecondary">
                {t(`vehicleForm.builtIn${country}`)}
              </AppText>
            )}
          </ArtworkRow>
          <ModelCandidatePicker form={form} decoded={decoded} />
        </Card>
      )}
      {!isComplete && (
        <Banner tone="info" message={t(decoded.make ? 'vehicleForm.fillRemaining' : 'vehicleForm.notDecoded')} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', marginBottom: SPACING.xs },
})

export default DecodeResultCard
