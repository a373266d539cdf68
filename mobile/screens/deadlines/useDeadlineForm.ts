import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { showToast } from '@/components/ToastHost'
import { useStores } from '@/context/RuntimeContext'
import type { DeadlineDetails } from '@/domain/deadlines/deadline'
import { createDeadlineFormSchema, type DeadlineFormValues } from '@/domain/deadlines/deadlineForm'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useNotificationPermission } from '@/hooks/useNotificationPermission'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { runInBackground } from '@/utils/logError'
import { useDeadlines } from './useDeadlines'

export type DeadlineForm = UseFormReturn<DeadlineFormValues, unknown, DeadlineDetails>

interface DeadlineFormControls {
  form: DeadlineForm
  /** Validates and saves, closes the screen, and asks for the notification permission if a reminder needs it. */
  saveDeadline: () => void
  isSaving: boolean
}

/** `deadlineId` is that of the deadline being edited, or undefined for a new one. */
export const useDeadlineForm = (defaultValues: DeadlineFormValues, deadlineId?: string): DeadlineFormControls => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { deadlines } = useStores()
  const { requestPermission } = useNotificationPermission()
  const otherDeadlines = useDeadlines().filter(({ id }) => id !== deadlineId)
  const form: DeadlineForm = useForm({ resolver: zodResolver(createDeadlineFormSchema(otherDeadlines)), defaultValues })

  const ensurePermission = async (): Promise<void> => {
    if ((await requestPermission()) === 'denied') {
      showToast('warning', t('deadlines.permissionMissing'))
    }
  }
  const storeDeadline = async (details: DeadlineDetails): Promise<void> => {
    await deadlines.getState().saveDeadline(details, deadlineId)
    navigation.goBack()
    if (details.reminderDays.length > 0) {
      runInBackground('Requesting the notification permission', ensurePermission())
    }
  }
  const [saveDeadline, isSaving] = useAsyncAction(form.handleSubmit(storeDeadline))

  return { form, saveDeadline, isSaving }
}
