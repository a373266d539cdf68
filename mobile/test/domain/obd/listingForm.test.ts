import { listingFormSchema } from '@/domain/obd/listingForm'

describe('listingFormSchema', () => {
  const EMPTY_FORM = { listingMileage: '', listingUnit: 'km', listingVin: '' }

  it('reads a grouped mileage and a lower-case VIN', () => {
    const claims = listingFormSchema.parse({
      ...EMPTY_FORM,
      listingMileage: '98 000',
      listingVin: ' jtdkn3du6e1800001',
    })

    expect(claims).toEqual({ listingMileage: 98_000, listingUnit: 'km', listingVin: 'JTDKN3DU6E1800001' })
  })

  it('reads empty fields as no claim', () => {
    expect(listingFormSchema.parse(EMPTY_FORM)).toEqual({ listingMileage: null, listingUnit: 'km', listingVin: null })
  })

  it.each([{ listingMileage: '98k' }, { listingMileage: '99999999' }, { listingVin: 'JTDKN' }])(
    'rejects %j',
    (fields) => {
      expect(listingFormSchema.safeParse({ ...EMPTY_FORM, ...fields }).success).toBe(false)
    },
  )
})
