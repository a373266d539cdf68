import type { ReactElement } from 'react'
import { useStore, type StoreApi } from 'zustand'
import AppText from '@/components/AppText'
import ChipGroup from '@/components/ChipGroup'
import SegmentedControl from '@/components/SegmentedControl'

interface ControlChoiceProps<State, Name extends keyof State> {
  label: string
  controls: StoreApi<State>
  name: Name
  values: readonly State[Name][]
}

const MAX_SEGMENT_COUNT = 4
const BOOLEAN_LABELS: Partial<Record<string, string>> = { true: 'on', false: 'off' }

/** Sets one field of a controls store to one of `values`. */
const ControlChoice = <State, Name extends keyof State>({
  label,
  controls,
  name,
  values,
}: ControlChoiceProps<State, Name>): ReactElement => {
  const state = useStore(controls)
  const Picker = values.length > MAX_SEGMENT_COUNT ? ChipGroup : SegmentedControl
  const options = values.map((value) => ({ value, label: BOOLEAN_LABELS[String(value)] ?? String(value) }))
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Picker
        label={label}
        options={options}
        value={state[name]}
        onChange={(value) => controls.setState({ ...state, [name]: value })}
      />
    </>
  )
}

export default ControlChoice
