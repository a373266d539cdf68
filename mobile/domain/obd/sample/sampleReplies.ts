/** The adapter's reply to each command. A command with several replies cycles through them. */
type ReplyTable = Partial<Record<string, string[]>>

const listReplies = (prefix: string, values: string): string[] => values.split(' ').map((value) => prefix + value)

/** An invented petrol car on 11-bit CAN, with a worn catalytic converter and a small fuel vapour leak. */
export const SAMPLE_REPLIES: ReplyTable = {
  ATZ: ['ELM327 v1.5'],
  ATDPN: ['A6'],
  ATRV: ['14.1V'],
  '0100': ['7E8 06 41 00 9E 1A 80 01'],
  '0120': ['7E8 06 41 20 80 03 80 01'],
  '0140': ['7E8 06 41 40 40 04 00 01'],
  '0160': ['7E8 06 41 60 00 00 00 01'],
  '0180': ['7E8 06 41 80 00 00 00 01'],
  '01A0': ['7E8 06 41 A0 04 00 00 00'],
  '0101': ['7E8 06 41 01 82 07 E5 04'],
  '03': ['7E8 06 43 02 04 20 04 56'],
  '04': ['7E8 01 44'],
  '07': ['7E8 02 47 00'],
  '0A': ['7E8 02 4A 00'],
  '0902': ['7E8 10 14 49 02 01 34 54 31\r7E8 21 42 31 31 48 4B 35 4B\r7E8 22 55 30 30 30 30 30 30'],
  '0121': ['7E8 04 41 21 01 38'],
  '0130': ['7E8 03 41 30 D6'],
  '0131': ['7E8 04 41 31 20 E4'],
  '014E': ['7E8 04 41 4E 37 50'],
  '01A6': ['7E8 06 41 A6 00 16 A3 C8'],
  '0104': listReplies('7E8 03 41 04 ', '38 52 74 90 A2 A8 88 92 9A 9C 78 62 5C 5A 48 30 26 26 2C 34'),
  '0105': listReplies('7E8 03 41 05 ', '80 81 81 82 83 82 81'),
  '0106': listReplies('7E8 03 41 06 ', '82 7E 81 84 7F 7D 80'),
  '0107': listReplies('7E8 03 41 07 ', '84 84 85 85 84'),
  '010C': listReplies(
    '7E8 04 41 0C ',
    '1450 1770 1C20 2198 2710 2BC0 20D0 2328 2648 28A0 22C4 1F40 1EDC 1EA0 1D4C 1AF4 189C 16A8 1518 1428',
  ),
  '010D': listReplies('7E8 03 41 0D ', '2A 2B 2D 30 33 36 38 3A 3C 3E 3F 3F 3F 3E 3C 39 35 31 2D 2B'),
  '010F': listReplies('7E8 03 41 0F ', '44 44 43 43 44 45'),
  '0111': listReplies('7E8 03 41 11 ', '2A 38 4A 58 60 62 50 56 5A 5A 46 3C 3A 38 30 28 26 26 26 28'),
  '012F': ['7E8 03 41 2F 9E'],
  '0142': listReplies('7E8 04 41 42 ', '3714 373C 3778 3750 36EC'),
}

/** The replies that differ once the codes have been cleared. */
export const CLEARED_SAMPLE_REPLIES: ReplyTable = {
  '0101': ['7E8 06 41 01 00 07 E5 E5'],
  '03': ['7E8 02 43 00'],
  '0121': ['7E8 04 41 21 00 00'],
  '0130': ['7E8 03 41 30 00'],
  '0131': ['7E8 04 41 31 00 00'],
  '014E': ['7E8 04 41 4E 00 00'],
}
