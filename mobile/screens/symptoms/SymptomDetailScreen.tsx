import type { ReactElement } from 'react'
import AppText from '@/components/AppText'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import SectionHeader from '@/components/SectionHeader'
import StateCard from '@/components/states/StateCard'
import AdviceCard from '@/components/troubleCodes/AdviceCard'
import RepairSections from '@/components/troubleCodes/RepairSections'
import TextSection from '@/components/troubleCodes/TextSection'
import TroubleCodeRow from '@/components/troubleCodes/TroubleCodeRow'
import { URGENCY_STYLES } from '@/components/troubleCodes/urgencyStyles'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import { GROUP_ICONS } from './groupIcons'

const SymptomDetailScreen = ({ route }: ScreenProps<'SymptomDetail'>): ReactElement => {
  const locale = useLocale()
  const { t, language } = locale
  const { group, title, occurrence, advice, causes, mechanic, urgency, relatedCodes } = route.params.symptom

  return (
    <ScrollScreen title={t(`symptoms.group_${group}`)}>
      <StateCard icon={GROUP_ICONS[group]} title={title[language]} message={occurrence[language]} />
      <AdviceCard
        {...URGENCY_STYLES[urgency]}
        title={t(`troubleCodes.urgencyTitle_${urgency}`)}
        message={advice[language]}
      />
      <RepairSections causes={causes} mechanic={mechanic} locale={locale} />
      {relatedCodes.length > 0 ? (
        <>
          <SectionHeader title={t('symptoms.relatedCodes')} />
          <ListCard>
            {relatedCodes.map((code) => (
              <TroubleCodeRow key={code} code={code} />
            ))}
          </ListCard>
        </>
      ) : (
        <TextSection title={t('symptoms.relatedCodes')} text={t('symptoms.noRelatedCodes')} />
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('symptoms.disclaimer')}
      </AppText>
    </ScrollScreen>
  )
}

export default SymptomDetailScreen
