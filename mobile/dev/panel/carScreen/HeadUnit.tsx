import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import type { CarGuidance } from '@/carScreen/CarView'
import CarSurface from '@/carScreen/surface/CarSurface'
import { SPACING } from '@/config/theme.config'
import { useRuntime } from '@/context/RuntimeContext'
import { carControls } from '../../standIns/simulatedCarDisplay'
import GuidanceCard from './GuidanceCard'

interface HeadUnitProps {
  guidance: CarGuidance | null
}

/** The smallest CarPlay screen, in points. */
const SCREEN_SIZE = { width: 400, height: 240 }
const CARD_WIDTH = 165

const HeadUnit = ({ guidance }: HeadUnitProps): ReactElement => {
  const { isNight } = useStore(carControls)
  const [scale, setScale] = useState(1)
  const padding = { top: 0, right: 0, bottom: 0, left: guidance ? CARD_WIDTH : 0 }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / SCREEN_SIZE.width)}>
      <View style={[styles.screen, { transform: [{ scale }] }]}>
        <CarSurface runtime={useRuntime()} isNight={isNight} padding={padding} />
        <View style={styles.card}>{guidance && <GuidanceCard guidance={guidance} />}</View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { aspectRatio: SCREEN_SIZE.width / SCREEN_SIZE.height, borderRadius: SPACING.sm, overflow: 'hidden' },
  screen: { ...SCREEN_SIZE, position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
  card: { width: CARD_WIDTH, padding: SPACING.xs },
})

export default HeadUnit
