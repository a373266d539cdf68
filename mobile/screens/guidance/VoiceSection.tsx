import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import Icon from '@/components/Icon'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import SegmentedControl from '@/components/SegmentedControl'
import { useRuntime } from '@/context/RuntimeContext'
import { VOICES, type ClipId } from '@/domain/voice/phrases'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import BackgroundLocationRow from './BackgroundLocationRow'

const SAMPLE_SENTENCE: ClipId[] = ['in200', 'turnRight']

const VoiceSection = (): ReactElement => {
  const { dependencies, stores } = useRuntime()
  const { t } = useLocale()
  const settings = useStore(stores.guidanceSettings)
  const [updateSettings] = useAsyncAction(settings.updateSettings)
  const [playSample, isPlaying] = useAsyncAction(
    () => dependencies.voicePlayer.playSentence(settings.voice, SAMPLE_SENTENCE),
    'common.actionFailed',
  )

  return (
    <>
      <SectionHeader title={t('guidance.voiceTitle')} />
      <SegmentedControl
        label={t('guidance.voiceTitle')}
        options={VOICES.map((value) => ({ value, label: t(`guidance.${value}`) }))}
        value={settings.voice}
        onChange={(voice) => updateSettings({ voice })}
      />
      <ListCard>
        <ListRow
          icon="account-voice"
          title={t('guidance.playSample')}
          subtitle={t('guidance.sampleMessage')}
          trailing={<Icon name={isPlaying ? 'volume-high' : 'play-circle'} color="primary" size={28} />}
          onPress={playSample}
        />
        <BackgroundLocationRow />
      </ListCard>
    </>
  )
}

export default VoiceSection
