import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import SectionHeader from '@/components/SectionHeader'
import { SPACING } from '@/config/theme.config'
import CarScreenSection from './carScreen/CarScreenSection'
import DeviceSection from './DeviceSection'
import GarageSection from './GarageSection'
import SubscriptionSection from './SubscriptionSection'
import LocationSection from './LocationSection'
import SharedLinkSection from './SharedLinkSection'
import ScannerSection from './ScannerSection'
import ReminderSection from './ReminderSection'

interface DeveloperPanelProps {
  onClose?: () => void
}

const DeveloperPanel = ({ onClose }: DeveloperPanelProps): ReactElement => (
  <ScrollView role="complementary" aria-label="Developer panel" contentContainerStyle={styles.content}>
    <SectionHeader title="Developer panel" action={onClose && { label: 'Close', onPress: onClose }} />
    <SubscriptionSection />
    <GarageSection />
    <LocationSection />
    <CarScreenSection />
    <SharedLinkSection />
    <ScannerSection />
    <ReminderSection />
    <DeviceSection />
  </ScrollView>
)

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
})

export default DeveloperPanel
