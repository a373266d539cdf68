import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import LanguageControl from '@/components/LanguageControl'
import SectionHeader from '@/components/SectionHeader'
import SegmentedControl from '@/components/SegmentedControl'
import { useStores } from '@/context/RuntimeContext'
import { MILEAGE_UNITS } from '@/domain/vehicle/vehicle'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'

const PreferencesSection = (): ReactElement => {
  const { t } = useLocale()
  const settings = useStore(useStores().settings)
  const [updateSettings] = useAsyncAction(settings.updateSettings)
  const unitOptions = MILEAGE_UNITS.map((value) => ({ value, label: t(`settings.${value}`) }))

  return (
    <>
      <SectionHeader title={t('settings.language')} />
      <LanguageControl value={settings.language} onChange={(language) => updateSettings({ language })} />
      <SectionHeader title={t('vehicle.mileage')} />
      <SegmentedControl
        label={t('vehicle.mileage')}
        options={unitOptions}
        value={settings.mileageUnit}
        onChange={(mileageUnit) => updateSettings({ mileageUnit })}
      />
      <SectionHeader title={t('settings.distance')} />
      <SegmentedControl
        label={t('settings.distance')}
        options={unitOptions}
        value={settings.distanceUnit}
        onChange={(distanceUnit) => updateSettings({ distanceUnit })}
      />
    </>
  )
}

export default PreferencesSection
