import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import ActionButton from '@/components/ActionButton'
import type { IconName } from '@/components/Icon'
import ListRow from '@/components/ListRow'
import Sheet from '@/components/overlays/Sheet'
import type { Tone } from '@/config/theme.config'
import { useLocale } from '@/hooks/useLocale'

export type DriveNotice = 'freeDrive' | 'signs' | 'location' | 'background'

interface DriveNoticeSheetProps {
  isVisible: boolean
  notices: DriveNotice[]
  isBusy: boolean
  onConfirm: () => void
  onClose: () => void
}

const NOTICE_BADGES: Record<DriveNotice, { icon: IconName; tone: Tone }> = {
  freeDrive: { icon: 'gift-outline', tone: 'primary' },
  signs: { icon: 'alert-outline', tone: 'warning' },
  location: { icon: 'crosshairs-gps', tone: 'info' },
  background: { icon: 'cellphone-lock', tone: 'info' },
}

const DriveNoticeSheet = ({ isVisible, notices, isBusy, onConfirm, onClose }: DriveNoticeSheetProps): ReactElement => {
  const { t } = useLocale()
  return (
    <Sheet title={t('guidance.beforeDriveTitle')} isVisible={isVisible} onClose={onClose}>
      <ScrollView bounces={false}>
        {notices.map((notice) => (
          <ListRow
            key={notice}
            title={t(`guidance.${notice}Title`)}
            subtitle={t(`guidance.${notice}Message`)}
            {...NOTICE_BADGES[notice]}
          />
        ))}
      </ScrollView>
      <ActionButton
        label={t(notices.includes('freeDrive') ? 'guidance.startFreeDrive' : 'guidance.startDrive')}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </Sheet>
  )
}

export default DriveNoticeSheet
