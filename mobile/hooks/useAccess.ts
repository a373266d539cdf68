import { useContext } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { PaywallContext } from '@/context/PaywallContext'
import { useStores } from '@/context/RuntimeContext'
import { getPaidFeatureAccess, type Access, type AccessContext, type PaidFeature } from '@/domain/entitlement/access'
import { useAppNavigation } from '@/navigation/useAppNavigation'

interface AccessControls {
  /** The argument for the functions of `domain/entitlement/access`. */
  accessContext: AccessContext
  /** Whether the stored data of paid features can only be read and deleted. */
  isReadOnly: boolean
  /**
   * Runs `action` if `access` is full. Otherwise opens the Paywall headed by `feature`, and runs `action` after a
   * purchase. `access` defaults to that of a paid feature.
   */
  runWithAccess: (feature: PaidFeature, action: () => void, access?: Access) => void
}

export const useAccess = (): AccessControls => {
  const navigation = useAppNavigation()
  const interruptedActionRef = useContext(PaywallContext)
  const accessContext = useStore(
    useStores().entitlement,
    useShallow(({ isSubscribed, usedFreeDrive }) => ({ isSubscribed, usedFreeDrive })),
  )

  return {
    accessContext,
    isReadOnly: getPaidFeatureAccess(accessContext, true) === 'readOnly',
    runWithAccess: (feature, action, access = getPaidFeatureAccess(accessContext)) => {
      if (access === 'full') {
        action()
      } else {
        interruptedActionRef.current = action
        navigation.navigate('Paywall', { feature })
      }
    },
  }
}
