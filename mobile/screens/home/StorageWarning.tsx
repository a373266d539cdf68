import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { hasStorageWarning } from '@/stores/storageHealthStore'

const StorageWarning = (): ReactElement | null => {
  const { t } = useLocale()
  const storageHealth = useStore(useStores().storageHealth)

  if (!hasStorageWarning(storageHealth)) {
    return null
  }
  return (
    <Banner
      tone="warning"
      message={t('common.storageWarning')}
      action={{ label: t('common.close'), onPress: storageHealth.dismissWarning }}
    />
  )
}

export default StorageWarning
