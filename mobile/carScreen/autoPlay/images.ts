import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { setIconFont, type AutoGlyphByCodepoint, type ManeuverImage } from '@iternio/react-native-auto-play'
import { Platform } from 'react-native'
import type { IconName } from '@/components/Icon'
import { DARK_COLORS, LIGHT_COLORS } from '@/config/theme.config'
import type { Lane, Maneuver } from '@/domain/routing/DrivingRoute'
import { getLaneImageName, getManeuverImageName } from './arrowNames'
import { ARROW_IMAGES } from './generated/arrowImages'

/** The names are those of the font file that `plugins/withCarScreen.js` embeds. */
export const registerIconFont = (): void =>
  setIconFont(Platform.OS === 'ios' ? 'MaterialCommunityIcons' : 'material_community_icons')

/** The car draws it black by day and white by night. */
export const toIconImage = (name: IconName): AutoGlyphByCodepoint => ({
  type: 'glyph',
  codepoint: Number(MaterialCommunityIcons.glyphMap[name]),
})

/** CarPlay draws no background behind a button on the map. */
export const toMapButtonImage = (name: IconName): AutoGlyphByCodepoint => ({
  ...toIconImage(name),
  backgroundColor: { lightColor: LIGHT_COLORS.surface, darkColor: DARK_COLORS.outline },
})

export const toBannerIconImage = (name: IconName): ManeuverImage => ({
  ...toIconImage(name),
  color: LIGHT_COLORS.onGuidanceBanner,
})

export const toManeuverImage = (maneuver: Maneuver): ManeuverImage => {
  if (maneuver.type === 'depart' || maneuver.type === 'arrive') {
    return toBannerIconImage(maneuver.type === 'depart' ? 'navigation' : 'flag-checkered')
  }
  return { type: 'asset', image: ARROW_IMAGES[getManeuverImageName(maneuver)] }
}

export const toLaneImage = (lane: Lane): ManeuverImage => ({
  type: 'asset',
  image: ARROW_IMAGES[getLaneImageName(lane)],
})
