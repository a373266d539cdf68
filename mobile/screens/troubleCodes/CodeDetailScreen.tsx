import { useState, type ReactElement } from 'react'
import AppText from '@/components/AppText'
import IconButton from '@/components/IconButton'
import LanguageControl from '@/components/LanguageControl'
import ScrollScreen from '@/components/layout/ScrollScreen'
import AdviceCard from '@/components/troubleCodes/AdviceCard'
import RepairSections from '@/components/troubleCodes/RepairSections'
import TextSection from '@/components/troubleCodes/TextSection'
import { URGENCY_STYLES } from '@/components/troubleCodes/urgencyStyles'
import { useDependencies } from '@/context/RuntimeContext'
import type { Language } from '@/domain/settings/settings'
import { useLocale } from '@/hooks/useLocale'
import { useShareText } from '@/hooks/useShareText'
import { LOCALES } from '@/lang/locale'
import type { ScreenProps } from '@/navigation/routeTypes'
import CodeSummaryCard from './CodeSummaryCard'
import { formatCodeReport } from './formatCodeReport'

const CodeDetailScreen = ({ route }: ScreenProps<'CodeDetail'>): ReactElement => {
  const { loadTroubleCodeCatalog } = useDependencies()
  const shareText = useShareText()
  const appLocale = useLocale()
  const [selectedLanguage, setSelectedLanguage] = useState<Language | null>(null)
  const locale = selectedLanguage ? LOCALES[selectedLanguage] : appLocale
  const { t, language } = locale
  const troubleCode = loadTroubleCodeCatalog().describeCode(route.params.code)
  const { kind, explanation, advice, causes, mechanic, urgency, stopReason } = troubleCode
  const shareCode = (): void => shareText(formatCodeReport(troubleCode, locale))

  return (
    <ScrollScreen
      title={t('troubleCodes.detailTitle')}
      actions={
        <IconButton icon="share-variant-outline" label={t('common.share')} color="onAppBar" onPress={shareCode} />
      }
    >
      <LanguageControl value={language} onChange={setSelectedLanguage} />
      <CodeSummaryCard troubleCode={troubleCode} locale={locale} />
      {kind === 'standard' && (
        <AdviceCard
          {...URGENCY_STYLES[urgency]}
          title={t(stopReason ? 'troubleCodes.stopTitle' : `troubleCodes.urgencyTitle_${urgency}`)}
          message={t(stopReason ? `troubleCodes.stop_${stopReason}` : `troubleCodes.urgencyMessage_${urgency}`)}
        />
      )}
      <TextSection title={t('troubleCodes.explanation')} text={explanation[language]} />
      {advice && <TextSection title={t('troubleCodes.advice')} text={advice[language]} />}
      <RepairSections causes={causes} mechanic={mechanic} locale={locale} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('troubleCodes.disclaimer')}
      </AppText>
    </ScrollScreen>
  )
}

export default CodeDetailScreen
