import type { ReactElement } from 'react'
import AppText from '@/components/AppText'
import ListCard from '@/components/ListCard'
import SectionHeader from '@/components/SectionHeader'
import TroubleCodeRow from '@/components/troubleCodes/TroubleCodeRow'
import type { CodeKind } from '@/domain/obd/scan'
import { useLocale } from '@/hooks/useLocale'

interface CodeSectionProps {
  kind: CodeKind
  codes: string[] | null
}

const CodeSection = ({ kind, codes }: CodeSectionProps): ReactElement | null => {
  const { t } = useLocale()
  if (!codes?.length) {
    return null
  }
  return (
    <>
      <SectionHeader title={t(`scanner.codes_${kind}`, { count: codes.length })} />
      <ListCard>
        {codes.map((code) => (
          <TroubleCodeRow key={code} code={code} />
        ))}
      </ListCard>
      {kind !== 'stored' && (
        <AppText variant="caption" color="textSecondary">
          {t(`scanner.codesHint_${kind}`)}
        </AppText>
      )}
    </>
  )
}

export default CodeSection
