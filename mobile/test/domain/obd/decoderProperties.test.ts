import fc from 'fast-check'
import { createSimulatedCar } from '@/dev/standIns/obd/createSimulatedCar'
import { formatMessage } from '@/dev/standIns/obd/formatMessage'
import { SCENARIOS } from '@/dev/standIns/obd/scenarios'
import { readScan } from '@/domain/obd/session/readScan'
import { decodeReply } from '@/domain/obd/values/decodeReply'
import { getVerdict } from '@/domain/obd/verdict/verdict'

const TOKENS = ['7E8', '18DAF110', '10', '21', '00', '01', '02', '41', '43', '49', '7F', '80', '0:', '1:', '014', '\r']

const formatArbitrary = fc.record({ bus: fc.constantFrom('can', 'legacy', null), hasHeaders: fc.boolean() })
const commandArbitrary = fc.constantFrom('0100', '0101', '010C', '03', '04', '0902', 'ATZ', 'ATRV', 'ATDPN')
const noiseArbitrary = fc.uint8Array({ size: 'medium' }).map((bytes) => String.fromCharCode(...bytes))
const frameLikeArbitrary = fc.array(fc.constantFrom(...TOKENS), { maxLength: 20 }).map((tokens) => tokens.join(' '))
const codesArbitrary = fc.array(fc.stringMatching(/^[PCBU][0-3][0-9A-F]{2}[1-9A-F]$/), { maxLength: 70, size: 'max' })

const formatCodes = (storedCodes, protocol, hasHeaders) => {
  const [messages] = createSimulatedCar({ ...SCENARIOS.healthy, protocol, storedCodes }).answerRequest(0x03)
  return messages.flatMap((bytes) => formatMessage(bytes, 0, protocol, hasHeaders))
}

it('decodes any text without throwing', () => {
  fc.assert(
    fc.property(
      commandArbitrary,
      fc.oneof(noiseArbitrary, frameLikeArbitrary),
      formatArbitrary,
      (command, text, format) => {
        expect(decodeReply(command, text, format)).toHaveProperty('kind')
      },
    ),
    { numRuns: 5000 },
  )
})

it('gives no verdict when random bytes replace the status or a list of codes', async () => {
  const HEALTHY_REPLIES = { '0101': '41 01 00 07 00 00', '03': '43 00', '07': '47 00', '0A': '4A 00' }
  const damagedCommandArbitrary = fc.constantFrom(...Object.keys(HEALTHY_REPLIES))

  await fc.assert(
    fc.asyncProperty(damagedCommandArbitrary, noiseArbitrary, async (damagedCommand, noise) => {
      const replies = { ...HEALTHY_REPLIES, [damagedCommand]: noise }
      const requestReply = async (command) =>
        decodeReply(command, replies[command] ?? 'NO DATA', { bus: 'can', hasHeaders: false })

      const reading = await readScan({ supportedPids: new Set(['01']), requestReply })

      expect(getVerdict(reading, [])).toBeNull()
    }),
    { numRuns: 2000 },
  )
})

it.each([
  ['can11', 'can'],
  ['can29', 'can'],
  ['iso9141', 'legacy'],
  ['kwp', 'legacy'],
])('recovers any list of codes sent on %s', (protocol, bus) => {
  fc.assert(
    fc.property(codesArbitrary, fc.boolean(), (codes, hasHeaders) => {
      const text = formatCodes(codes, protocol, hasHeaders).join('\r')

      expect(decodeReply('03', text, { bus, hasHeaders })).toEqual({ kind: 'codes', codes })
    }),
  )
})

it('never returns a shorter list when a CAN frame is lost', () => {
  fc.assert(
    fc.property(codesArbitrary, fc.nat(), (codes, seed) => {
      const lines = formatCodes(codes, 'can11', true)
      lines.splice(seed % lines.length, 1)

      expect(decodeReply('03', lines.join('\r'), { bus: 'can', hasHeaders: true }).kind).toBe('error')
    }),
  )
})
