import { useState, type ReactElement } from 'react'
import IconButton from '@/components/IconButton'
import PickerSheet from '@/components/overlays/PickerSheet'
import type { Scan } from '@/domain/obd/scan'
import { LANGUAGES, type Language } from '@/domain/settings/settings'
import { useLocale } from '@/hooks/useLocale'
import { useShareText } from '@/hooks/useShareText'
import { useVehicle } from '@/hooks/useVehicles'
import { LANGUAGE_NAMES, LOCALES } from '@/lang/locale'
import { useScanTroubleCodes } from '../useScans'
import { formatScanReport } from './describeScan'

interface ShareScanButtonProps {
  scan: Scan
}

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))

const ShareScanButton = ({ scan }: ShareScanButtonProps): ReactElement => {
  const { t, language } = useLocale()
  const shareText = useShareText()
  const troubleCodes = useScanTroubleCodes(scan)
  const vehicle = useVehicle(scan.vehicleId)
  const [isOpen, setIsOpen] = useState(false)
  const shareScan = (reportLanguage: Language): void =>
    shareText(formatScanReport(scan, troubleCodes, vehicle, LOCALES[reportLanguage]))

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        color="onAppBar"
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        label={t('scanner.shareLanguage')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={shareScan}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}

export default ShareScanButton
