import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import StateCard from '@/components/states/StateCard'
import { SPACING } from '@/config/theme.config'
import type { ConnectStep } from '@/domain/obd/session/openSession'
import { useLocale } from '@/hooks/useLocale'
import AdapterArtwork from './AdapterArtwork'
import StepRow from './StepRow'

interface ProgressCardProps {
  step: ConnectStep
  onCancel: () => void
}

const ProgressCard = ({ step: activeStep, onCancel }: ProgressCardProps): ReactElement => {
  const { t } = useLocale()
  const steps: ConnectStep[] = [
    'link',
    'adapter',
    activeStep === 'fallbackProtocol' ? activeStep : 'protocol',
    'reading',
  ]
  return (
    <StateCard artwork={<AdapterArtwork />} title={t('scanner.progressTitle')} message={t('scanner.progressHint')}>
      <View
        accessible
        role="progressbar"
        aria-live="polite"
        aria-label={t(`scanner.step_${activeStep}`)}
        style={styles.steps}
      >
        {steps.map((step, index) => (
          <StepRow
            key={step}
            stepNumber={index + 1}
            label={t(`scanner.step_${step}`)}
            isActive={step === activeStep}
            isDone={index < steps.indexOf(activeStep)}
          />
        ))}
      </View>
      <ActionButton label={t('common.cancel')} variant="outlined" onPress={onCancel} />
    </StateCard>
  )
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg, paddingVertical: SPACING.sm },
})

export default ProgressCard
