import type { ReactElement } from 'react'
import AdviceCard from '@/components/troubleCodes/AdviceCard'
import type { Scan } from '@/domain/obd/scan'
import { findMostUrgentCode, listStopReasons } from '@/domain/obd/verdict/verdict'
import { useLocale } from '@/hooks/useLocale'
import { useScanTroubleCodes } from '../useScans'
import { getVerdictStyle } from '../verdictStyles'
import { getAdviceKey, getVerdictTitleKey } from './describeScan'

interface VerdictCardProps {
  scan: Scan
}

/** The verdict, below any code's advice to stop. */
const VerdictCard = ({ scan }: VerdictCardProps): ReactElement => {
  const { t } = useLocale()
  const troubleCodes = useScanTroubleCodes(scan)
  const mechanic = findMostUrgentCode(troubleCodes)?.mechanic
  const { tone, icon } = getVerdictStyle(scan.verdict)

  return (
    <>
      {listStopReasons(troubleCodes).map((reason) => (
        <AdviceCard
          key={reason}
          tone="danger"
          icon="alert-octagon"
          title={t('troubleCodes.stopTitle')}
          message={t(`troubleCodes.stop_${reason}`)}
        />
      ))}
      <AdviceCard
        tone={tone}
        icon={icon}
        title={t(getVerdictTitleKey(scan, troubleCodes))}
        message={t(getAdviceKey(scan, troubleCodes))}
        mechanicName={mechanic && t(`troubleCodes.mechanic_${mechanic}`)}
      />
    </>
  )
}

export default VerdictCard
