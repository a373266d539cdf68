import { useState } from 'react'
import { doesProductionYearMatter } from '@/domain/customs/customsAdvice'
import { estimateCustoms, type CustomsEstimate, type CustomsInput } from '@/domain/customs/estimateCustoms'
import { getCalendarYear } from '@/domain/dates/calendarDate'
import { parseEngineCc } from '@/domain/vehicle/engineSize'
import { useToday } from '@/hooks/useToday'

/** `year` is the model year. `engineCc` is the last valid size, so that the screen stays still while one is typed. */
interface CustomsValues extends CustomsInput {
  engineText: string
  isBuiltYearEarlier: boolean
  /** The garage vehicle that the values still describe. */
  vehicleId: string | null
}

type Car = Omit<CustomsInput, 'importDate'>

export interface CustomsForm {
  values: CustomsValues
  estimate: CustomsEstimate
  isEngineValid: boolean
  /** The estimates for the two possible production years, when they have different rates. */
  productionYearChoices: CustomsEstimate[] | null
  changeCar: (changes: Partial<Car>) => void
  changeEngineText: (engineText: string) => void
  changeImportDate: (importDate: string) => void
  selectProductionYear: (year: number) => void
  selectVehicle: (car: Car, vehicleId: string) => void
}

const DEFAULT_AGE = 5
const DEFAULT_ENGINE_CC = 2000

const toCarValues = (
  { year, engineCc, fuel, steeringSide }: Car,
  vehicleId: string | null,
): Omit<CustomsValues, 'importDate'> => {
  const size = engineCc || DEFAULT_ENGINE_CC
  return { year, fuel, steeringSide, engineCc: size, engineText: String(size), isBuiltYearEarlier: false, vehicleId }
}

export const useCustomsForm = (
  initialInput: Partial<CustomsInput> | undefined,
  vehicleId: string | null,
): CustomsForm => {
  const today = useToday()
  const defaultCar: Car = {
    year: getCalendarYear(today) - DEFAULT_AGE,
    engineCc: DEFAULT_ENGINE_CC,
    fuel: 'petrol',
    steeringSide: 'left',
  }
  const [values, setValues] = useState<CustomsValues>({
    ...toCarValues({ ...defaultCar, ...initialInput }, vehicleId),
    importDate: initialInput?.importDate ?? today,
  })
  const changeValues = (changes: Partial<CustomsValues>): void => setValues((previous) => ({ ...previous, ...changes }))

  const { year, fuel, steeringSide, importDate } = values
  const estimateYear = (productionYear: number): CustomsEstimate =>
    estimateCustoms({
      year: productionYear,
      engineCc: fuel === 'electric' ? 0 : values.engineCc,
      fuel,
      steeringSide,
      importDate,
    })
  const modelYearEstimate = estimateYear(year)
  const productionYearChoices = doesProductionYearMatter(modelYearEstimate)
    ? [estimateYear(year - 1), modelYearEstimate]
    : null

  return {
    values,
    estimate: productionYearChoices && values.isBuiltYearEarlier ? productionYearChoices[0] : modelYearEstimate,
    isEngineValid: fuel === 'electric' || parseEngineCc(values.engineText) !== null,
    productionYearChoices,
    changeCar: (changes) =>
      changeValues({
        ...changes,
        vehicleId: null,
        isBuiltYearEarlier: values.isBuiltYearEarlier && changes.year === undefined,
      }),
    changeEngineText: (engineText) =>
      changeValues({ engineText, engineCc: parseEngineCc(engineText) ?? values.engineCc, vehicleId: null }),
    changeImportDate: (date) => changeValues({ importDate: date }),
    selectProductionYear: (productionYear) => changeValues({ isBuiltYearEarlier: productionYear < year }),
    selectVehicle: (car, id) => changeValues(toCarValues(car, id)),
  }
}
