import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING, type Tone } from '@/config/theme.config'
import ActionButton, { type ActionButtonProps } from '../ActionButton'
import AppText from '../AppText'
import Card from '../Card'
import type { IconName } from '../Icon'
import IconBadge from '../IconBadge'

interface StateCardProps {
  title: string
  message: string
  icon?: IconName
  tone?: Tone
  artwork?: ReactNode
  action?: ActionButtonProps
  /** Further controls, below `action`. */
  children?: ReactNode
}

/** An empty or error state: a picture, what happened, and what to do next. */
const StateCard = ({ title, message, icon, tone, artwork, action, children }: StateCardProps): ReactElement => (
  <Card style={styles.card}>
    <View style={styles.picture}>{artwork ?? (icon && <IconBadge icon={icon} tone={tone} isLarge />)}</View>
    <View style={styles.texts}>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
    {action && <ActionButton {...action} />}
    {children}
  </Card>
)

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  picture: { alignItems: 'center', paddingTop: SPACING.sm },
  texts: { gap: SPACING.xs, marginBottom: SPACING.xs },
})

export default StateCard
