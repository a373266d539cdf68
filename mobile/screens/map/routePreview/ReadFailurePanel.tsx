import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import { useLocale } from '@/hooks/useLocale'
import MapPanel from '../layout/MapPanel'
import PanelHeader from '../layout/PanelHeader'

interface ReadFailurePanelProps {
  onRetry: () => void
}

const ReadFailurePanel = ({ onRetry }: ReadFailurePanelProps): ReactElement => {
  const { t } = useLocale()
  return (
    <MapPanel
      header={<PanelHeader icon="alert-circle-outline" tone="danger" title={t('map.readFailed')} />}
      footer={<ActionButton label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />}
    />
  )
}

export default ReadFailurePanel
