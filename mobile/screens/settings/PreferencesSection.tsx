import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import SectionHeader from '@/components/SectionHeader'
import SegmentedControl from '@/components/SegmentedControl'
import { useStores } from '@/context/RuntimeContext'
import { LANGUAGES } from '@/domain/settings/settings'
import { MILEAGE_UNITS } from '@/domain/vehicle/vehicle'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { LANGUAGE_NAMES } from '@/lang/locale'

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))

const PreferencesSection = (): ReactElement => {
  const { t } = useLocale()
  const settings = useStore(useStores().settings)
  const [updateSettings] = useAsyncAction(settings.updateSettings)
  const unitOptions = MILEAGE_UNITS.map((value) => ({ value, label: t(`settings.${value}`) }))

  return (
    <>
      <SectionHeader title={t('settings.language')} />
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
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
