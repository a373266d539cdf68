import type { ReactElement } from 'react'
import type { PaidFeature } from '@/domain/entitlement/access'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import Banner from '../Banner'

interface ReadOnlyBannerProps {
  feature: PaidFeature
}

const ReadOnlyBanner = ({ feature }: ReadOnlyBannerProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      message={t('common.readOnly')}
      action={{ label: t('common.subscribe'), onPress: () => navigation.navigate('Paywall', { feature }) }}
    />
  )
}

export default ReadOnlyBanner
