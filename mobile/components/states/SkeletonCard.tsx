import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import { useLocale } from '@/hooks/useLocale'
import Card from '../Card'
import Skeleton from './Skeleton'

interface SkeletonCardProps {
  /** Skeleton blocks in the layout of the final card. The default is a title and a caption. */
  children?: ReactNode
}

const SkeletonCard = ({ children }: SkeletonCardProps): ReactElement => {
  const { t } = useLocale()
  return (
    <Card>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
        {children ?? (
          <>
            <Skeleton width="50%" height={18} />
            <Skeleton width="80%" />
          </>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.md },
})

export default SkeletonCard
