import { getPaidFeatureAccess, type PaidFeature } from '@/domain/entitlement/access'
import { useAccess } from './useAccess'

/**
 * Returns the props of a tile or row that leads to a paid feature. With `hasStoredData` it opens without a
 * subscription, and the feature's screen is read-only.
 */
export const usePaidFeatureLink = (
  feature: PaidFeature,
  openFeature: () => void,
  hasStoredData = false,
): { isLocked: boolean; onPress: () => void } => {
  const { accessContext, runWithAccess } = useAccess()
  const isLocked = getPaidFeatureAccess(accessContext, hasStoredData) === 'locked'
  return { isLocked, onPress: isLocked ? () => runWithAccess(feature, openFeature) : openFeature }
}
