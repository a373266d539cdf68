import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import type { ColorName } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the control or text beside it carries the label. */
const Icon = ({ name, size = 24, color = 'text' }: IconProps): ReactElement => {
  const colors = useColors()
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />
}

export default Icon
