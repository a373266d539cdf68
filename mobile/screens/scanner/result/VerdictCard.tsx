import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import UrgencyCard from '@/components/troubleCodes/UrgencyCard'
import { SPACING } from '@/config/theme.config'
import type { Scan } from '@/domain/obd/scan'
import { findMostUrgentCode, listStopReasons } from '@/domain/obd/verdict/verdict'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useScanTroubleCodes } from '../useScans'
import { getVerdictStyle } from '../verdictStyles'
import { getAdviceKey, getVerdictTitleKey } from './describeScan'

interface VerdictCardProps {
  scan: Scan
}

/** The verdict, below any code's advice to stop. */
const VerdictCard = ({ scan }: VerdictCardProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const troubleCodes = useScanTroubleCodes(scan)
  const mechanic = findMostUrgentCode(troubleCodes)?.mechanic
  const { tone, icon } = getVerdictStyle(scan.verdict)

  return (
    <>
      {listStopReasons(troubleCodes).map((reason) => (
        <UrgencyCard
          key={reason}
          urgency="high"
          title={t('troubleCodes.stopTitle')}
          message={t(`troubleCodes.stop_${reason}`)}
        />
      ))}
      <Card style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}>
        <View style={styles.row}>
          <Icon name={icon} color={tone} size={40} />
          <AppText role="heading" variant="title" color={tone} style={styles.text}>
            {t(getVerdictTitleKey(scan, troubleCodes))}
          </AppText>
        </View>
        <AppText>{t(getAdviceKey(scan, troubleCodes))}</AppText>
        {mechanic && (
          <View style={styles.row}>
            <Icon name="account-wrench-outline" color={tone} size={20} />
            <AppText variant="captionStrong" color={tone} style={styles.text}>
              {`${t('troubleCodes.mechanic')}: ${t(`troubleCodes.mechanic_${mechanic}`)}`}
            </AppText>
          </View>
        )}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
})

export default VerdictCard
