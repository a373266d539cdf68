import type { ReactElement } from 'react'
import { LANGUAGES, type Language } from '@/domain/settings/settings'
import { useLocale } from '@/hooks/useLocale'
import { LANGUAGE_NAMES } from '@/lang/locale'
import SegmentedControl from './SegmentedControl'

interface LanguageControlProps {
  value: Language
  onChange: (language: Language) => void
}

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))

const LanguageControl = (choiceProps: LanguageControlProps): ReactElement => {
  const { t } = useLocale()
  return <SegmentedControl label={t('settings.language')} options={LANGUAGE_OPTIONS} {...choiceProps} />
}

export default LanguageControl
