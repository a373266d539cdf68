import { getValuationKey } from '@/domain/valuation/valuation'
import { LOCALES } from '@/lang/locale'
import { createDeadline, VEHICLE } from '../support/deadlineSamples'
import { FORESTER, VALUATION } from '../support/samples'

export const WIDGET_SOURCE = {
  locale: LOCALES.en,
  today: '2027-01-08',
  vehicles: [VEHICLE, { ...VEHICLE, ...FORESTER, id: 'forester', isPrimary: false }],
  valuations: { [getValuationKey(VEHICLE)]: VALUATION },
  deadlines: [
    createDeadline({ id: 'insurance', type: 'insurance', dueDate: '2027-01-05', isDone: true }),
    createDeadline({ id: 'inspection' }),
    createDeadline({ id: 'oil', type: 'oil', dueDate: '2027-01-27', vehicleId: 'forester' }),
  ],
}

export const EMPTY_SOURCE = { ...WIDGET_SOURCE, vehicles: [], deadlines: [] }

/** Each widget's name, and the texts and links that it shows for `WIDGET_SOURCE` on either platform. */
export const EXPECTED_WIDGETS = [
  {
    name: 'NextDeadlineWidget',
    texts: ['In 7 days', 'Inspection', '15 January · Prius'],
    paths: ['deadline/inspection'],
  },
  { name: 'VehicleWidget', texts: ['Toyota Prius', '17,500 ₾'], paths: ['vehicle/prius'] },
  {
    name: 'GarageWidget',
    texts: ['Garage · 2', '17,500 ₾', 'Toyota Prius', '17,500 ₾', 'Subaru Forester', 'No value yet'],
    paths: ['garage', 'vehicle/prius', 'vehicle/forester'],
  },
  {
    name: 'CalendarWidget',
    texts: [
      'January',
      'Inspection',
      '15 January · Prius',
      'In 7 days',
      'Oil change',
      '27 January · Forester',
      'In 19 days',
    ],
    paths: ['calendar', 'deadline/inspection', 'deadline/oil'],
  },
]

/** The texts and links of the tree that a platform's native code receives. */
export const describeTree = (tree) => {
  const json = JSON.stringify(tree).replaceAll('\u00A0', ' ')
  const listMatches = (pattern) => [...json.matchAll(pattern)].map(([, text]) => text)
  return { texts: listMatches(/"text":"(.*?)"/g), paths: listMatches(/"carvalue:\/\/(.*?)"/g) }
}
