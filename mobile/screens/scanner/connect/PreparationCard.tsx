import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Card from '@/components/Card'
import { SPACING } from '@/config/theme.config'
import type { AdapterAddress } from '@/domain/obd/transport/adapterAddress'
import { useLocale } from '@/hooks/useLocale'
import AdapterArtwork from './AdapterArtwork'
import StepRow from './StepRow'

interface PreparationCardProps {
  transport: AdapterAddress['transport']
}

const PreparationCard = ({ transport }: PreparationCardProps): ReactElement => {
  const { t } = useLocale()
  return (
    <Card style={styles.card}>
      <AdapterArtwork />
      <StepRow stepNumber={1} label={t('scanner.prepare_plug')} />
      <StepRow stepNumber={2} label={t('scanner.prepare_ignition')} />
      <StepRow stepNumber={3} label={t(`scanner.prepare_${transport}`)} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
})

export default PreparationCard
