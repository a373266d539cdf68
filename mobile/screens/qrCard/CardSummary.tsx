import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import StatusChip from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import type { QrCard } from '@/domain/qrCard/qrCard'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import CardOutputButtons from './CardOutputButtons'
import CardPreview from './CardPreview'

interface CardSummaryProps {
  card: QrCard
  vehicleName: string
}

const CardSummary = ({ card, vehicleName }: CardSummaryProps): ReactElement => {
  const { t } = useLocale()
  const { qrCards } = useStores()
  const { isReadOnly, runWithAccess } = useAccess()
  const [resumeCard, isResuming] = useAsyncAction(
    () => qrCards.getState().setCardActive(card.vehicleId, true),
    'qrCard.requestFailed',
  )
  const isPaused = card.status === 'paused'

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.name}>
          {vehicleName}
        </AppText>
        <StatusChip
          label={t(`qrCard.${card.status}`)}
          tone={isPaused ? 'warning' : 'success'}
          icon={isPaused ? 'pause' : 'check'}
        />
      </View>
      <CardPreview content={card.url} width={236} isDimmed={isPaused} />
      {isPaused ? (
        <>
          <AppText color="textSecondary" isCentered>
            {t('qrCard.pausedMessage')}
          </AppText>
          <ActionButton
            label={t('qrCard.resume')}
            icon={isReadOnly ? 'lock' : 'play'}
            isBusy={isResuming}
            onPress={() => runWithAccess('qrCard', resumeCard)}
          />
        </>
      ) : (
        <CardOutputButtons url={card.url} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1 },
})

export default CardSummary
