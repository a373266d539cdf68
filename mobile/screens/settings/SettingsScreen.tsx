import type { ReactElement } from 'react'
import ScrollScreen from '@/components/layout/ScrollScreen'
import { useLocale } from '@/hooks/useLocale'
import ReminderPermissionSection from '../deadlines/ReminderPermissionSection'
import VoiceSection from '../guidance/VoiceSection'
import MapStorageSection from '../mapPack/MapStorageSection'
import AboutSection from './AboutSection'
import PreferencesSection from './PreferencesSection'
import SubscriptionSection from './SubscriptionSection'

const SettingsScreen = (): ReactElement => {
  const { t } = useLocale()
  return (
    <ScrollScreen title={t('settings.title')}>
      <SubscriptionSection />
      <PreferencesSection />
      <VoiceSection />
      <MapStorageSection />
      <ReminderPermissionSection />
      <AboutSection />
    </ScrollScreen>
  )
}

export default SettingsScreen
