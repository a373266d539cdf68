import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useLocale } from '@/hooks/useLocale'
import Icon from './Icon'

const LockMark = (): ReactElement => {
  const { t } = useLocale()
  return (
    <View role="img" aria-label={t('common.needsSubscription')}>
      <Icon name="lock" size={15} color="textSecondary" />
    </View>
  )
}

export default LockMark
