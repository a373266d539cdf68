import { parseHexBytes } from '@/domain/obd/frames/hex'
import type { ObdLinkListener } from '@/domain/obd/transport/ObdLink'
import type { SimulatedCar } from './createSimulatedCar'
import { formatMessage } from './formatMessage'

const PROTOCOL_NUMBERS = { iso9141: '3', kwp: '4', can11: '6', can29: '7' }
const DEFAULT_SETTINGS = { hasEcho: true, hasSpaces: true, hasHeaders: false, usesFallback: false }

const SETTING_COMMANDS: Partial<Record<string, Partial<typeof DEFAULT_SETTINGS>>> = {
  ATZ: DEFAULT_SETTINGS,
  ATE0: { hasEcho: false },
  ATS0: { hasSpaces: false },
  ATH1: { hasHeaders: true },
  ATIB96: { usesFallback: true },
}

/**
 * An ELM327 that is plugged into `car` and prints to `output`. Returns the function that receives its input.
 * The `clone` quirk acknowledges settings without applying them, and adds NUL bytes, line feeds and a second prompt.
 */
export const createSimulatedAdapter = (car: SimulatedCar, output: ObdLinkListener): ((text: string) => void) => {
  const { protocol, batteryV, quirk } = car.scenario
  const atReplies: Partial<Record<string, string>> = {
    ATZ: '\rELM327 v1.5',
    ATRV: `${batteryV.toFixed(1)}V`,
    ATDPN: `A${PROTOCOL_NUMBERS[protocol]}`,
  }
  let settings = DEFAULT_SETTINGS
  let inputText = ''

  const answerCommand = (command: string): string[] => {
    const request = parseHexBytes(command)
    if (!request) {
      settings = quirk === 'clone' ? settings : { ...settings, ...SETTING_COMMANDS[command] }
      return [atReplies[command] ?? (command.startsWith('AT') ? 'OK' : '?')]
    }
    if (quirk === 'ignitionOff' || (quirk === 'needsFallback' && !settings.usesFallback)) {
      return ['SEARCHING...', 'UNABLE TO CONNECT']
    }
    const lines = car
      .answerRequest(request[0], request[1])
      .flatMap((messages, ecuIndex) =>
        messages.flatMap((bytes) => formatMessage(bytes, ecuIndex, protocol, settings.hasHeaders)),
      )
      .map((line) => (quirk === 'truncatedCodes' && command === '03' ? line.slice(0, -3) : line))
      .map((line) => (settings.hasSpaces ? line : line.replace(/ /g, '')))
    return lines.length > 0 ? lines : ['NO DATA']
  }

  const runCommand = (command: string): void => {
    const lines = [...(settings.hasEcho ? [command] : []), ...answerCommand(command)]
    const reply = quirk === 'clone' ? `\0${lines.join(' \r\n')}\r\n>\r\n>` : `${lines.join('\r')}\r\r>`
    if (quirk === 'dropMidReply' && command === '03') {
      output.onText(reply.slice(0, reply.length / 2))
      output.onClose()
    } else {
      output.onText(reply)
    }
  }

  return (text) => {
    const commands = (inputText + text).split('\r')
    inputText = commands.pop() ?? ''
    commands.forEach(runCommand)
  }
}
