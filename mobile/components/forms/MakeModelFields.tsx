import { useMemo, type ReactElement } from 'react'
import { useDependencies } from '@/context/RuntimeContext'
import { listMakes, listModels } from '@/domain/vehicle/catalog/modelCatalog'
import type { BodyType } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import type { Option } from '../Option'
import FieldRow from './FieldRow'
import SelectField from './SelectField'

export interface MakeModel {
  make: string
  model: string
  /** Set when the catalogue knows the chosen model's body type. */
  bodyType?: BodyType
}

interface MakeModelFieldsProps {
  make: string
  model: string
  makeError?: string
  modelError?: string
  /** The label of an option whose value is the empty string. Without it there is no such option. */
  emptyLabel?: string
  onChange: (selection: MakeModel) => void
}

/** Searchable make and model pickers that also accept a name that is not listed. */
const MakeModelFields = ({
  make,
  model,
  makeError,
  modelError,
  emptyLabel,
  onChange,
}: MakeModelFieldsProps): ReactElement => {
  const { t } = useLocale()
  const { loadVinTables } = useDependencies()
  const makes = useMemo(() => listMakes(loadVinTables()), [loadVinTables])
  const models = useMemo(() => listModels(loadVinTables(), make), [loadVinTables, make])

  const toOptions = (names: string[]): Option<string>[] => [
    ...(emptyLabel ? [{ value: '', label: emptyLabel }] : []),
    ...names.map((name) => ({ value: name, label: name })),
  ]

  return (
    <FieldRow>
      <SelectField
        label={t('vehicle.make')}
        options={toOptions(makes)}
        value={make}
        fallbackText={make}
        error={makeError}
        isSearchable
        createCustomValue={String}
        onChange={(name) => onChange({ make: name, model: name === make ? model : '' })}
      />
      <SelectField
        label={t('vehicle.model')}
        options={toOptions(models.map((entry) => entry.model))}
        value={model}
        fallbackText={model}
        error={modelError}
        isDisabled={make === ''}
        isSearchable
        createCustomValue={String}
        onChange={(name) =>
          onChange({ make, model: name, bodyType: models.find((entry) => entry.model === name)?.bodyType })
        }
      />
    </FieldRow>
  )
}

export default MakeModelFields
