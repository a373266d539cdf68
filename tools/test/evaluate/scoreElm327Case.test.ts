import { scoreElm327Case } from '../../evaluate/elm327/scoreElm327Case'

const BASE_CASE = { id: 'load', protocol: 'can11', headers: false, command: '0104' }

it.each([
  ['match', 'equal fields', '41 04 FF\r>', { kind: 'value', value: 100, unit: '%' }],
  ['match', 'a fraction at the stated precision', '41 04 80\r>', { kind: 'value', value: 50.2 }],
  ['mismatch', 'another value', '41 04 80\r>', { kind: 'value', value: 50 }],
  ['mismatch', 'another adapter error', 'STOPPED\r>', { kind: 'error', error: 'NO_DATA' }],
  ['unanswered', 'an unreadable reply', '41 04 ZZ\r>', { kind: 'value', value: 100 }],
  ['unanswered', 'a reply without a prompt', '41 04 FF\r', { kind: 'value', value: 100 }],
])('scores %s for %s', async (outcome, _title, raw, expected) => {
  expect((await scoreElm327Case({ ...BASE_CASE, raw, expected })).outcome).toBe(outcome)
})
