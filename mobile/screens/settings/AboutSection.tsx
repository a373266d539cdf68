import type { ReactElement } from 'react'
import AppText from '@/components/AppText'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { useDependencies } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const AboutSection = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { appVersion } = useDependencies()
  return (
    <>
      <SectionHeader title={t('settings.about')} />
      <ListCard>
        <ListRow
          icon="shield-lock-outline"
          title={t('legal.privacy')}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <ListRow
          icon="file-document-outline"
          title={t('legal.terms')}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <ListRow
          icon="database-outline"
          title={t('legal.credits')}
          onPress={() => navigation.navigate('Legal', { page: 'credits' })}
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.version', { version: appVersion })}
      </AppText>
    </>
  )
}

export default AboutSection
