import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { selectTip } from '@/domain/tips/selectTip'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { TIPS } from '@/lang/tips'

const TipCard = (): ReactElement => {
  const { t, language } = useLocale()
  const tip = selectTip(TIPS, useToday())
  return (
    <ListCard>
      <ListRow icon="lightbulb-on-outline" tone="info" title={t('tips.title')} subtitle={tip[language]} />
    </ListCard>
  )
}

export default TipCard
