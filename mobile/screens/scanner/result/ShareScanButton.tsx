import { useState, type ReactElement } from 'react'
import IconButton from '@/components/IconButton'
import PickerSheet from '@/components/overlays/PickerSheet'
import { useDependencies } from '@/context/RuntimeContext'
import type { Scan } from '@/domain/obd/scan'
import { LANGUAGES, type Language } from '@/domain/settings/settings'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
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
  const { systemActions } = useDependencies()
  const troubleCodes = useScanTroubleCodes(scan)
  const vehicle = useVehicle(scan.vehicleId)
  const [isOpen, setIsOpen] = useState(false)
  const [shareScan] = useAsyncAction(
    (reportLanguage: Language) =>
      systemActions.shareText(formatScanReport(scan, troubleCodes, vehicle, LOCALES[reportLanguage])),
    'common.actionFailed',
  )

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
