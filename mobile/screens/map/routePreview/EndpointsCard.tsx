import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import Touchable from '@/components/Touchable'
import { FLOATING_SHADOW, SPACING, TOUCH_TARGET } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import { isSameDestination, type Destination } from '@/domain/destinations/destination'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'

interface EndpointsCardProps {
  start?: Destination
  destination: Destination
  onChooseStart: () => void
  onClearStart?: () => void
}

const EndpointsCard = ({ start, destination, onChooseStart, onClearStart }: EndpointsCardProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const place = useStore(useStores().places, ({ places }) =>
    places.find((saved) => isSameDestination(saved, destination)),
  )
  const startLabel = start?.label ?? t('map.myLocation')

  return (
    <Card style={styles.card}>
      <IconButton icon="arrow-left" color="text" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.fill}>
        <View style={styles.row}>
          <Touchable
            aria-label={t('map.changeStart', { label: startLabel })}
            onPress={onChooseStart}
            style={[styles.row, styles.fill]}
          >
            <Icon name="record-circle-outline" size={20} color="info" />
            <AppText numberOfLines={2} style={styles.fill}>
              {startLabel}
            </AppText>
            {!onClearStart && (
              <View style={styles.editIcon}>
                <Icon name="pencil-outline" size={20} color="textSecondary" />
              </View>
            )}
          </Touchable>
          {onClearStart && <IconButton icon="close" label={t('map.useMyLocation')} onPress={onClearStart} />}
        </View>
        <View style={[styles.row, styles.destinationRow, { borderColor: colors.outline }]}>
          <Icon name="map-marker" size={20} color="primary" />
          <View style={styles.fill}>
            <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
              {destination.label}
            </AppText>
            {!!destination.detail && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {destination.detail}
              </AppText>
            )}
          </View>
          <IconButton
            icon={place ? 'star' : 'star-outline'}
            color={place ? 'primary' : 'textSecondary'}
            label={t(place ? 'map.editPlace' : 'map.savePlace')}
            onPress={() => navigation.navigate('PlaceForm', place ? { placeId: place.id } : { location: destination })}
          />
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    margin: SPACING.md,
    padding: SPACING.xs,
    paddingVertical: 0,
    boxShadow: FLOATING_SHADOW,
  },
  fill: { flex: 1 },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  destinationRow: { paddingVertical: SPACING.xs, borderTopWidth: 1 },
  editIcon: { width: TOUCH_TARGET, alignItems: 'center' },
})

export default EndpointsCard
