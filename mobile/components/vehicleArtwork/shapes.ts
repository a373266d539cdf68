import type { BodyType } from '@/domain/vehicle/vehicle'

export const ARTWORK_WIDTH = 300
export const ARTWORK_HEIGHT = 110
export const GROUND_Y = 102

/** The side view of a vehicle that faces right. Each string is SVG path data. */
export interface VehicleShape {
  body: string
  windows: string
  /** Stroked over the windows in the body's paint. */
  pillars: string
  /** Stroked gaps between the doors and panels. */
  seams: string
  shoulderHighlight: string
  doorShadow: string
  /** Stroked, one horizontal segment a door. */
  handles: string
  mirror: string
  /** Unpainted parts: air intakes, cladding and rails. */
  trim: string
  headlight: string
  /** Stroked inside the headlight. */
  runningLight: string
  taillight: string
  rearAxleX: number
  frontAxleX: number
  wheelRadius: number
}

export const VEHICLE_SHAPES: Record<BodyType, VehicleShape> = {
  sedan: {
    body:
      'M12 80C9 72 9 62 11 55L13 42Q13.5 40 16 40L42 38C60 27 82 15 130 15C154 15 167 18 183 27L216 45' +
      'C244 47 269 52 283 59C290 63 292 71 291 80L288 88H88L22 86Q14 85 12 80Z',
    windows:
      'M62 41C80 28 100 21 130 21C152 21 164 24 178 32L203 48C156 47 108 45 62 41Z' +
      'M176 23.4L183 27L216 45L210 46ZM44 37C52 32 61 27 72 23.2L51 38Z',
    pillars: 'M131 20L133 47M87 26L83 44',
    seams: 'M133 47L134 83M204 49C207 60 206 72 204 83H97C95 68 88 60 78 54L75 44',
    shoulderHighlight: 'M36 47C110 48 190 51 252 55C190 54 110 51 36 47Z',
    doorShadow: 'M100 73L200 69L198 77C166 79 132 78 100 73Z',
    handles: 'M86 54h10M141 56h10',
    mirror: 'M186 44q0-3 3-3q8 .5 10 6q.3 2-2 2h-8q-3 0-3-3Z',
    trim: 'M276 75H291.3L290.5 82H272ZM11.3 78L42 82V86.6L22 86Q14 85 11.3 78Z',
    headlight: 'M257 55C268 55.5 279 59 286 64L287 67C275 66 265 62 257 55Z',
    runningLight: 'M266 58.5Q274 62.5 283 64',
    taillight: 'M12.5 45L36 46.5L29 52.5L11.2 54Z',
    rearAxleX: 66,
    frontAxleX: 234,
    wheelRadius: 19,
  },
  hatchback: {
    body:
      'M33 81C30 74 30 65 32 59L35 55C35 49 36 44 39 40L55 22L50 18C74 13.5 104 12 132 12.5' +
      'C152 13 164 16 178 24L211 43C235 45 254 51 265 59C271 64 273 72 272 80L269 88H94L43 86Q35 85 33 81Z',
    windows:
      'M75 37C79 30 85 23 92 20.5C105 18.7 120 18.3 133 18.7C150 19 161 22 173 29L198 46' +
      'C160 45.5 120 44 88 41.5Q79 40.5 75 37ZM171 20.3L178 24L211 43L205 44ZM54 23.2L68 22.5L55 38L40 39Z',
    pillars: 'M134 17.5L136 46M96 19L94 43',
    seams: 'M136 46L137 83M198 48C200 60 199 72 197 83H103C101 68 95 59 86 54L84 43',
    shoulderHighlight: 'M62 46C120 47.5 190 50 236 53C190 53 120 50.5 62 46Z',
    doorShadow: 'M106 73L194 69L192 77C164 79 134 78 106 73Z',
    handles: 'M93 53h10M144 55h10',
    mirror: 'M181 42q0-3 3-3q8 .5 10 6q.3 2-2 2h-8q-3 0-3-3Z',
    trim: 'M258 74H272.2L271.5 82H254ZM31.5 76L48 80V86.2L43 86Q33 85 31.5 76Z',
    headlight: 'M238 52C250 53 260 58 267 64L268 67C256 66 246 61 238 52Z',
    runningLight: 'M247 56.5Q255 62 264 64',
    taillight: 'M37.2 43L60 43.5L53 50.5L35.1 52.5Z',
    rearAxleX: 73,
    frontAxleX: 224,
    wheelRadius: 19,
  },
  suv: {
    body:
      'M17 76C14 69 14 60 16 54L18 51C18 45 19 40 22 36L38 17L32 13C66 8.5 108 7.5 146 8.5' +
      'C162 9 172 12 183 19L210 36C238 37 264 41 279 46Q286 49 287 56L288 72L284 84H48L25 82Q19 81 17 76Z',
    windows:
      'M56 31L70 17C94 14.5 122 14 146 14.7C160 15 168 17.5 178 23.5L199 39' +
      'C158 39 112 37.5 70 35.5Q61 35 56 31ZM177 15.5L183 19L210 36L204 37ZM37 18.3L52 17.5L38 34L23 35Z',
    pillars: 'M138 13.5L140 39M90 14.5L86 38',
    seams: 'M140 39L141 77M200 41C202 52 202 64 200 77M104 77C102 62 96 54 87 49L85 38',
    shoulderHighlight: 'M48 40.5C120 41.5 196 43 250 45C196 46 120 44.5 48 40.5Z',
    doorShadow: 'M106 66L196 61L194 70C166 72 134 71 106 66Z',
    handles: 'M95 47.5h10M148 49h10',
    mirror: 'M181 34.5q0-3 3-3q8 .5 10 6q.3 2-2 2h-8q-3 0-3-3Z',
    trim:
      'M58 10.2L63 6.5C90 4.3 120 4 146 5L152 8.8L144 7.3C120 6.5 92 6.7 66 8.8Z' +
      'M15 69L43 72L47 61Q51 52 61 52H81Q91 52 95 61L101 77H202L208 61Q212 52 222 52H242Q252 52 256 61L262 75' +
      'H270L274 66H287.6L288 72L284 84H48L25 82Q17 81 15 69Z',
    headlight: 'M253 44.5C265 45 277 48 285 51.5L286.5 56.5C273 56 262 52 253 44.5Z',
    runningLight: 'M263 48Q272 52 282 53',
    taillight: 'M20.4 38.5L47 38.5L41 44.5L18.2 47.5Z',
    rearAxleX: 71,
    frontAxleX: 232,
    wheelRadius: 21,
  },
  van: {
    body:
      'M13 82C11 74 11 66 13 60C13 42 16 25 22 12L19 8C60 4.5 130 4 178 5.5C192 6 200 9 209 16L243 41' +
      'C260 44 274 49 283 56C289 61 290 71 289 80L286 88H22Q15 88 13 82Z',
    windows:
      'M35 17Q36 13.5 40 13.3C84 11.5 136 11.3 177 12.3C189 12.7 196 15 204 21L231 44' +
      'C170 42 100 40 33 38.5Q30 38.3 30.5 35ZM203 11.8L209 16L243 41L237 42ZM21.3 13.5H27L20.5 38H14.6Q17 24 21.3 13.5Z',
    pillars: 'M94 11L93 41M96 11L95 41M159 11L161 43M209 23L210 44',
    seams: 'M161 43L162 83M214 45C214 56 210 70 209 83H96L94 42M38 47H93',
    shoulderHighlight: 'M28 43.5C110 44.5 196 46.5 252 50C196 49.5 110 47.5 28 43.5Z',
    doorShadow: 'M100 72L205 68L203 76C168 78 134 77 100 72Z',
    handles: 'M144 53h10M169 53.5h10',
    mirror: 'M213 39q0-3 3-3q8 .5 10 6q.3 2-2 2h-8q-3 0-3-3Z',
    trim: 'M274 73H289.3L288.5 82H270ZM12 77L40 81V88H22Q13 88 12 77Z',
    headlight: 'M254 48C267 50 278 55 285 61L286.5 65C273 64 262 58 254 48Z',
    runningLight: 'M263 53Q272 59.5 282 61.5',
    taillight: 'M14.2 41H24L21 57Q20.5 60 17 60H13Q13 50 14.2 41Z',
    rearAxleX: 66,
    frontAxleX: 238,
    wheelRadius: 19,
  },
  pickup: {
    body:
      'M10 74L9 42Q9 38 13 38H96L101 14Q102 9 108 8.7C128 7.7 150 7.7 168 8.5C180 9 187 12 195 19L216 36' +
      'C242 36.5 268 39 283 43Q290 45 291 52L292 72L288 82H88L36 79Z',
    windows:
      'M112 18Q113 14.7 117 14.5C134 14 152 14 167 14.7C177 15 183 17.5 190 23.5L206 39' +
      'L116 37Q108.5 36.5 109.5 31ZM189 14.2L195 19L216 36L211 37Z',
    pillars: 'M151 13L152 39',
    seams: 'M96 38V79M152 39L153 77M208 41C210 52 209 64 207 77H110Q104 77 104 70V40',
    shoulderHighlight: 'M22 43C110 42.5 200 43 260 45C200 46 110 45.5 22 43Z',
    doorShadow: 'M108 65L203 61L201 69C170 71 138 70 108 65Z',
    handles: 'M111 49h10M160 49.5h10',
    mirror: 'M188 34.5q0-3 3-3q8 .5 10 6q.3 2-2 2h-8q-3 0-3-3Z',
    trim:
      'M9 39.5Q9 36 13 36H96.4L96 39.5ZM64 36L85 16Q88 13 92 13H101.3L100.4 17H93Q90 17 88 19L70 36Z' +
      'M7 66H24L29 78L10 76Q6 75.5 6 72V67Q6 66 7 66Z' +
      'M31 78L38 61Q42 52 52 52H72Q82 52 86 61L93 80H210L217 61Q221 52 231 52H251Q261 52 265 61L271 74' +
      'H276L279 66H291.7L292 72L288 82H206L203 85H104L101 82H88Z',
    headlight: 'M263 43.5C273 44 283 46 289.5 48.5L291.1 55C279 55 270 52 263 43.5Z',
    runningLight: 'M271 47Q278 51 287 51.5',
    taillight: 'M9 43H19L18 56Q17.7 59 15 59H9.5Z',
    rearAxleX: 62,
    frontAxleX: 241,
    wheelRadius: 21,
  },
}

/** Centred on the axle, and scaled so that `tyreRadius` becomes a vehicle's `wheelRadius`. */
export const WHEEL_SHAPE = {
  well: 'M-21.2 4.6A21.8 21.8 0 1 1 21.2 4.6Z',
  tyreRadius: 19,
  rimRadius: 13,
  rimOpenings:
    'M0 -3.8L-4.3 -10.7Q0 -12.4 4.3 -10.7ZM3.6 -1.2L8.8 -7.4Q11.8 -3.8 11.5 0.8ZM2.2 3.1L9.8 6.1Q7.3 10 2.8 11.2Z' +
    'M-2.2 3.1L-2.8 11.2Q-7.3 10 -9.8 6.1ZM-3.6 -1.2L-11.5 0.8Q-11.8 -3.8 -8.8 -7.4Z',
  hubRadius: 2,
} as const
