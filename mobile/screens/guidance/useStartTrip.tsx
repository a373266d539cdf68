import { useState, type ReactElement } from 'react'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { useRuntime } from '@/context/RuntimeContext'
import type { Destination } from '@/domain/destinations/destination'
import { getStartTripAccess } from '@/domain/entitlement/access'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useOpenAppSettings } from '@/hooks/useOpenAppSettings'
import type { Runtime } from '@/runtime/createRuntime'
import { startTrip } from '@/stores/workflows/trip/startTrip'
import DriveNoticeSheet, { type DriveNotice } from './DriveNoticeSheet'

interface TripRequest {
  destination: Destination
  route: DrivingRoute
  notices: DriveNotice[]
}

interface StartTripControls {
  startTrip: (destination: Destination, route: DrivingRoute) => void
  isStarting: boolean
  /** The screen must render these. */
  dialogs: ReactElement
}

const listDriveNotices = async ({ dependencies, stores }: Runtime): Promise<DriveNotice[]> => {
  const isFirstDrive = !stores.guidanceSettings.getState().hasSeenDriveNotice
  const locationStatus = await dependencies.locationProvider.permission.getStatus()
  const backgroundStatus = await dependencies.backgroundLocation.permission.getStatus()
  const notices: (DriveNotice | false)[] = [
    !stores.entitlement.getState().isSubscribed && 'freeDrive',
    isFirstDrive && 'signs',
    locationStatus === 'undetermined' && 'location',
    isFirstDrive && backgroundStatus === 'undetermined' && 'background',
  ]
  return notices.filter((notice) => notice !== false)
}

/** Takes the driver from Start to guidance: the Paywall, what to know before driving, then the permissions. */
export const useStartTrip = (): StartTripControls => {
  const runtime = useRuntime()
  const { dependencies, stores } = runtime
  const { t } = useLocale()
  const { accessContext, runWithAccess } = useAccess()
  const openAppSettings = useOpenAppSettings()
  const [request, setRequest] = useState<TripRequest | null>(null)
  const [openDialog, setOpenDialog] = useState<'notices' | 'locationDenied' | null>(null)
  const closeDialog = (): void => setOpenDialog(null)

  const [confirmTrip, isConfirming] = useAsyncAction(async ({ destination, route, notices }: TripRequest) => {
    if ((await stores.locationPermission.getState().requestAccess()) !== 'granted') {
      setOpenDialog('locationDenied')
      return
    }
    if (notices.includes('background')) {
      await dependencies.backgroundLocation.permission.requestAccess()
    }
    closeDialog()
    await stores.guidanceSettings.getState().updateSettings({ hasSeenDriveNotice: true })
    await startTrip(runtime, destination, route)
  }, 'common.actionFailed')

  const [prepareTrip, isPreparing] = useAsyncAction(async (destination: Destination, route: DrivingRoute) => {
    const nextRequest = { destination, route, notices: await listDriveNotices(runtime) }
    if (nextRequest.notices.length === 0) {
      await confirmTrip(nextRequest)
    } else {
      setRequest(nextRequest)
      setOpenDialog('notices')
    }
  }, 'common.actionFailed')

  const openSettings = (): void => {
    closeDialog()
    openAppSettings()
  }

  return {
    startTrip: (destination, route) =>
      runWithAccess('navigator', () => prepareTrip(destination, route), getStartTripAccess(accessContext)),
    isStarting: isPreparing || isConfirming,
    dialogs: (
      <>
        <DriveNoticeSheet
          isVisible={openDialog === 'notices'}
          notices={request?.notices ?? []}
          isBusy={isConfirming}
          onConfirm={() => request && confirmTrip(request)}
          onClose={closeDialog}
        />
        <ConfirmDialog
          isVisible={openDialog === 'locationDenied'}
          title={t('common.locationDenied')}
          message={t('guidance.locationDeniedMessage')}
          confirmLabel={t('common.openSettings')}
          onConfirm={openSettings}
          onCancel={closeDialog}
        />
      </>
    ),
  }
}
