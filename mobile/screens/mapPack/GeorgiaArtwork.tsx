import type { ReactElement } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'
import { useColors } from '@/hooks/useColors'

interface GeorgiaArtworkProps {
  /** The route from Batumi to Tbilisi is drawn up to this share of its length. */
  progressPercent?: number
  height?: number
}

const OUTLINE =
  'M147 143 137 138 131 129 121 121 115 116 106 124 84 121 80 125 67 120 75 110 77 97 66 56 51 47 39 33 23 29 3 13 9 5 31 7 49 16 70 25 104 24 118 27 132 38 161 51 159 60 168 61 194 51 202 58 206 51 225 63 241 66 237 81 251 91 270 98 260 110 265 120 280 133 275 144 260 138 249 138 241 130 223 124 211 133 193 137 179 137Z'
const MOUNTAINS = 'M88 46l8-11 8 11m-3-4 7-9 10 13M196 76l7-10 7 10m-2-3 6-8 9 12'
const ROUTE = 'M80 112C86 104 84 94 94 90S112 80 122 84 138 94 152 94 178 92 190 97 201 104 203 109'
const ROUTE_LENGTH = 150

const GeorgiaArtwork = ({ progressPercent = 100, height = 148 }: GeorgiaArtworkProps): ReactElement => {
  const colors = useColors()
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 284 150">
      <Path d={OUTLINE} fill={colors.brandTint} stroke={colors.brand} strokeWidth={1.5} strokeLinejoin="round" />
      <Path
        d={MOUNTAINS}
        fill="none"
        stroke={colors.brand}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={ROUTE} fill="none" stroke={colors.surface} strokeWidth={7} />
      <Path
        d={ROUTE}
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeDasharray={[(ROUTE_LENGTH * progressPercent) / 100, ROUTE_LENGTH]}
      />
      <Circle cx={80} cy={112} r={5} fill={colors.surface} stroke={colors.primary} strokeWidth={3} />
      <Circle cx={203} cy={109} r={7} fill={colors.primary} stroke={colors.surface} strokeWidth={3} />
    </Svg>
  )
}

export default GeorgiaArtwork
