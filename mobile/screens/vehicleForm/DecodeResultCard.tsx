import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import ArtworkRow from '@/components/ArtworkRow'
import Banner from '@/components/Banner'
import Card from '@/components/Card'
import StatusChip from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import { getBuildCountry } from '@/domain/vehicle/identifier/buildCountry'
import { useLocale } from '@/hooks/useLocale'
import type { DecodeResult } from './useVehicleForm'

interface DecodeResultCardProps {
  result: DecodeResult
}

const DecodeResultCard = ({ result: { identifier, decoded } }: DecodeResultCardProps): ReactElement => {
  const { t } = useLocale()
  const country = getBuildCountry(identifier)
  const isComplete = decoded.model && decoded.year && decoded.fuel && (decoded.engineCc || decoded.fuel === 'electric')

  return (
    <>
      {identifier.kind === 'vin' && !identifier.hasValidCheckDigit && (
        <Banner tone="warning" message={t('vehicleForm.badCheckDigit')} />
      )}
      {decoded.make !== undefined && (
        <Card>
          <ArtworkRow bodyType={decoded.bodyType ?? 'sedan'} paint="silver" maxArtworkWidth={150}>
            <View style={styles.chip}>
              <StatusChip tone="success" icon="check" label={t('vehicleForm.decoded')} />
            </View>
            <AppText variant="heading">{[decoded.make, decoded.model].join(' ').trim()}</AppText>
            {country && (
              <AppText variant="caption" color="textSecondary">
                {t(`vehicleForm.builtIn${country}`)}
              </AppText>
            )}
          </ArtworkRow>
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
