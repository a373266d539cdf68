import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import type { PermissionStatus } from '@/adapters/permissions/Permission'
import { useRuntime } from '@/context/RuntimeContext'
import type { LocationFix } from '@/domain/guidance/LocationFix'
import { runInBackground } from '@/utils/logError'

interface CurrentPosition {
  /** Null until the first fix since the screen came into view. */
  fix: LocationFix | null
  /** Null until it is known. */
  permissionStatus: PermissionStatus | null
  requestPermission: () => Promise<PermissionStatus>
}

/** Follows the position while the screen is in view. It never asks for the permission by itself. */
export const useCurrentPosition = (): CurrentPosition => {
  const { dependencies, stores } = useRuntime()
  const { status, refreshStatus, requestAccess } = useStore(stores.locationPermission)
  const isForeground = useStore(stores.device, (state) => state.isForeground)
  const isInView = useIsFocused() && isForeground
  const [fix, setFix] = useState<LocationFix | null>(null)

  useEffect(() => {
    if (isInView) {
      runInBackground('Reading the location permission', refreshStatus())
    }
  }, [isInView, refreshStatus])

  useEffect(() => {
    if (!isInView || status !== 'granted') {
      return undefined
    }
    const unsubscribe = dependencies.locationProvider.subscribeToFixes(setFix)
    return () => {
      unsubscribe()
      setFix(null)
    }
  }, [dependencies, isInView, status])

  return { fix, permissionStatus: status, requestPermission: requestAccess }
}
