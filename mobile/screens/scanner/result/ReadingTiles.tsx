import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import Icon, { type IconName } from '@/components/Icon'
import ListCard from '@/components/ListCard'
import { SPACING, type Tone } from '@/config/theme.config'
import type { Scan } from '@/domain/obd/scan'
import { isBatteryHealthy } from '@/domain/obd/verdict/battery'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useLocale } from '@/hooks/useLocale'
import type { MessageKey } from '@/lang/i18n'
import { formatLight, formatReadiness, formatVoltage } from './describeScan'

interface ReadingTilesProps {
  scan: Scan
}

interface Tile {
  labelKey: MessageKey
  value: string | null
  icon: IconName
  tone: Tone
}

const ReadingTiles = ({ scan }: ReadingTilesProps): ReactElement => {
  const locale = useLocale()
  const isLargeText = useIsLargeText()
  const tiles: Tile[] = [
    {
      labelKey: 'scanner.light',
      value: formatLight(scan, locale),
      icon: 'engine',
      tone: scan.milOn ? 'warning' : 'success',
    },
    {
      labelKey: 'scanner.batteryTile',
      value: formatVoltage(scan, locale),
      icon: 'car-battery',
      tone: isBatteryHealthy(scan) ? 'success' : 'warning',
    },
    {
      labelKey: 'scanner.testsReady',
      value: formatReadiness(scan, locale),
      icon: 'check-decagram-outline',
      tone: 'info',
    },
  ]

  if (isLargeText) {
    return (
      <ListCard>
        {tiles.map(({ labelKey, value }) => (
          <DetailRow key={labelKey} label={locale.t(labelKey)} value={value ?? '—'} />
        ))}
      </ListCard>
    )
  }

  return (
    <View style={styles.row}>
      {tiles.map(({ labelKey, value, icon, tone }) => (
        <Card key={labelKey} style={styles.tile}>
          <Icon name={icon} color={value === null ? 'neutral' : tone} />
          <AppText variant="heading">{value ?? '—'}</AppText>
          <AppText variant="caption" color="textSecondary">
            {locale.t(labelKey)}
          </AppText>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '27%',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
})

export default ReadingTiles
