import type { ReactElement } from 'react'
import { billingControls } from '../standIns/fakeBilling'
import ControlChoice from './ControlChoice'
import PanelSection from './PanelSection'

const SubscriptionSection = (): ReactElement => (
  <PanelSection title="Test store">
    <ControlChoice
      label="Test subscription"
      controls={billingControls}
      name="subscription"
      values={['none', 'active', 'expired']}
    />
    <ControlChoice
      label="Result of a purchase"
      controls={billingControls}
      name="purchaseResult"
      values={['purchased', 'pending', 'cancelled', 'refused']}
    />
  </PanelSection>
)

export default SubscriptionSection
