import { listAgenda } from '@/domain/deadlines/agenda'
import { getDeadlineStatus, joinVehicles, listMissingTypes } from '@/domain/deadlines/deadline'
import { createDeadlineFormSchema } from '@/domain/deadlines/deadlineForm'
import { proposeNextDueDate } from '@/domain/deadlines/nextDueDate'
import { createDeadline, VEHICLE } from '../../support/deadlineSamples'

describe('getDeadlineStatus', () => {
  it.each([
    [-400, 'overdue'],
    [-1, 'overdue'],
    [0, 'dueSoon'],
    [7, 'dueSoon'],
    [8, 'upcoming'],
  ])('rates %d days left as %s', (daysLeft, expected) => {
    expect(getDeadlineStatus(createDeadline(), daysLeft)).toBe(expected)
  })

  it('does not rate a done deadline as overdue', () => {
    expect(getDeadlineStatus(createDeadline({ isDone: true }), -1)).toBe('done')
  })
})

describe('listMissingTypes', () => {
  it.each([
    ['petrol', ['inspection']],
    ['lpg', ['inspection', 'gas_cylinder']],
    ['cng', ['inspection', 'gas_cylinder']],
  ])('requires of a %s vehicle %j', (fuel, expected) => {
    expect(listMissingTypes({ ...VEHICLE, fuel }, [])).toEqual(expected)
  })

  it('omits a type that has an open deadline', () => {
    expect(listMissingTypes({ ...VEHICLE, fuel: 'cng' }, [createDeadline()])).toEqual(['gas_cylinder'])
  })
})

describe('proposeNextDueDate', () => {
  it.each([
    [2026, '2030-01-15'],
    [2023, '2029-01-15'],
    [2021, '2029-01-15'],
    [2019, '2028-01-15'],
    [2005, '2028-01-15'],
  ])('follows an inspection of a %d car on 2027-01-15 with %s', (year, expected) => {
    const entry = { deadline: createDeadline(), vehicle: { ...VEHICLE, year } }

    expect(proposeNextDueDate(entry, '2027-01-08')).toBe(expected)
  })

  it.each([
    ['inspection', '2027-01-15', '2027-03-20', '2028-01-15'],
    ['inspection', '2024-06-10', '2027-01-08', '2027-06-10'],
    ['inspection', '2028-02-29', '2028-02-20', '2029-02-28'],
    ['insurance', '2027-01-05', '2027-01-08', '2028-01-05'],
    ['oil', '2027-08-01', '2027-08-31', '2028-02-29'],
    ['tyres', '2027-11-15', '2027-11-10', '2028-03-01'],
    ['tyres', '2026-12-01', '2027-01-08', '2027-03-01'],
    ['tyres', '2027-03-01', '2027-02-25', '2027-12-01'],
    ['gas_cylinder', '2027-01-15', '2027-01-08', null],
  ])('follows %s due on %s and done on %s with %s', (type, dueDate, today, expected) => {
    expect(proposeNextDueDate({ deadline: createDeadline({ type, dueDate }), vehicle: VEHICLE }, today)).toBe(expected)
  })
})

describe('listAgenda', () => {
  const deadlines = [
    createDeadline({ dueDate: '2026-11-20' }),
    createDeadline({ dueDate: '2026-12-10', isDone: true }),
    createDeadline({ dueDate: '2027-01-08' }),
    createDeadline({ dueDate: '2027-01-31' }),
    createDeadline({ dueDate: '2027-02-01' }),
  ]
  const listRows = (monthStart) =>
    listAgenda(joinVehicles(deadlines, [VEHICLE]), monthStart, '2027-01-08').map((item) => [
      item.section,
      item.deadline.dueDate,
    ])

  it('lists overdue deadlines, then each month from the current one', () => {
    expect(listRows('2027-01-01')).toEqual([
      ['overdue', '2026-11-20'],
      ['2027-01-01', '2027-01-08'],
      [null, '2027-01-31'],
      ['2027-02-01', '2027-02-01'],
    ])
  })

  it('starts a future month with its own deadlines', () => {
    expect(listRows('2027-02-01')).toEqual([['2027-02-01', '2027-02-01']])
  })

  it('lists done deadlines in a past month', () => {
    expect(listRows('2026-12-01')).toContainEqual(['2026-12-01', '2026-12-10'])
  })
})

describe('the deadline form', () => {
  it.each([null, '2027-02-29', '15.01.2027'])('rejects the due date %s', (dueDate) => {
    expect(createDeadlineFormSchema([]).safeParse(createDeadline({ dueDate })).success).toBe(false)
  })

  it('rejects a copy of an open deadline', () => {
    const { error } = createDeadlineFormSchema([createDeadline()]).safeParse(createDeadline())

    expect(error.issues).toMatchObject([{ code: 'custom', path: ['dueDate'] }])
  })

  it('accepts a copy of a done deadline', () => {
    expect(createDeadlineFormSchema([createDeadline({ isDone: true })]).safeParse(createDeadline()).success).toBe(true)
  })
})
