import type { ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import { useLocale } from '@/hooks/useLocale'

const TOOL_ICONS = { liveData: 'gauge', prePurchase: 'counter' } as const

interface ScanToolRowProps {
  tool: keyof typeof TOOL_ICONS
  isLocked?: boolean
  onPress: () => void
}

const ScanToolRow = ({ tool, ...linkProps }: ScanToolRowProps): ReactElement => {
  const { t } = useLocale()
  return (
    <ListRow icon={TOOL_ICONS[tool]} title={t(`scanner.${tool}`)} subtitle={t(`scanner.${tool}Hint`)} {...linkProps} />
  )
}

export default ScanToolRow
