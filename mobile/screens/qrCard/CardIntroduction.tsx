import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import VehicleArtwork from '@/components/vehicleArtwork/VehicleArtwork'
import { SPACING } from '@/config/theme.config'
import type { BodyType } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import CardPreview from './CardPreview'

interface CardIntroductionProps {
  bodyType: BodyType
}

const STEPS = [
  { name: 'printStep', icon: 'printer-outline' },
  { name: 'scanStep', icon: 'qrcode-scan' },
  { name: 'noticeStep', icon: 'bell-ring-outline' },
] as const

const CardIntroduction = ({ bodyType }: CardIntroductionProps): ReactElement => {
  const { t } = useLocale()
  return (
    <>
      <Card style={styles.card}>
        <View aria-hidden style={styles.artwork}>
          <VehicleArtwork bodyType={bodyType} width={164} />
          <View style={styles.sampleCard}>
            <CardPreview content="Car Value Navigator" width={80} />
          </View>
        </View>
        <AppText role="heading" variant="heading" isCentered>
          {t('qrCard.rowHint')}
        </AppText>
      </Card>
      <ListCard>
        {STEPS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`qrCard.${name}`)} subtitle={t(`qrCard.${name}Hint`)} />
        ))}
      </ListCard>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  artwork: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', paddingTop: SPACING.sm },
  sampleCard: { marginLeft: SPACING.sm, transform: [{ rotate: '6deg' }] },
})

export default CardIntroduction
