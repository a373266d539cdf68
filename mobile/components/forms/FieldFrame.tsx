import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING, type ColorName } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import AppText from '../AppText'

export interface FieldProps {
  label: string
  error?: string
  /** An icon, unit or button at the end of the field. */
  trailing?: ReactNode
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean
  children: ReactNode
}

const getAccentColor = (error: string | undefined, isFocused: boolean | undefined): ColorName | null => {
  if (error) {
    return 'danger'
  }
  return isFocused ? 'primary' : null
}

/** The outline, label and error message that every form field shares. */
const FieldFrame = ({ label, error, trailing, isFocused, children }: FieldFrameProps): ReactElement => {
  const colors = useColors()
  const accentColor = getAccentColor(error, isFocused)
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          accentColor && styles.accented,
          { backgroundColor: colors.surface, borderColor: colors[accentColor ?? 'outlineStrong'] },
        ]}
      >
        <View style={styles.content}>
          <AppText variant="caption" color={accentColor ?? 'textSecondary'}>
            {label}
          </AppText>
          {children}
        </View>
        {trailing}
      </View>
      {!!error && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    paddingRight: 7,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  accented: { padding: 0, paddingRight: 6, borderWidth: 2 },
  content: { flex: 1, paddingLeft: SPACING.md, paddingVertical: 7 },
})

export default FieldFrame
