import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import Touchable from '@/components/Touchable'
import { TOUCH_TARGET } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

interface DetailsToggleProps {
  title: string
  isExpanded: boolean
  onPress: () => void
}

const DetailsToggle = ({ title, isExpanded, onPress }: DetailsToggleProps): ReactElement => {
  const colors = useColors()
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={[styles.row, { borderColor: colors.outline }]}>
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textSecondary" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  title: { flex: 1 },
})

export default DetailsToggle
