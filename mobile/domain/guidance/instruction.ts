import type { Maneuver, TurnDirection } from '../routing/DrivingRoute'

type Side = 'Left' | 'Right'

/** What the driver is told to do. It names both the text on screen and the voice clip, so the two always agree. */
type Instruction =
  | 'depart'
  | 'goStraight'
  | 'makeUTurn'
  | 'keepMiddle'
  | 'enterRoundabout'
  | 'arriveAhead'
  | `${'turn' | 'turnSlight' | 'turnSharp' | 'keep' | 'takeRamp' | 'takeExit' | 'arrive'}${Side}`

const TURN_INSTRUCTIONS: Record<TurnDirection, Instruction> = {
  uTurn: 'makeUTurn',
  sharpLeft: 'turnSharpLeft',
  left: 'turnLeft',
  slightLeft: 'turnSlightLeft',
  straight: 'goStraight',
  slightRight: 'turnSlightRight',
  right: 'turnRight',
  sharpRight: 'turnSharpRight',
}

const SIDES: Partial<Record<TurnDirection, Side>> = {
  sharpLeft: 'Left',
  left: 'Left',
  slightLeft: 'Left',
  slightRight: 'Right',
  right: 'Right',
  sharpRight: 'Right',
}

export const getInstruction = ({ type, direction }: Maneuver): Instruction => {
  const side = SIDES[direction]
  switch (type) {
    case 'depart':
      return 'depart'
    case 'turn':
      return TURN_INSTRUCTIONS[direction]
    case 'fork':
      return side ? `keep${side}` : 'keepMiddle'
    case 'onRamp':
      return side ? `takeRamp${side}` : TURN_INSTRUCTIONS[direction]
    case 'offRamp':
      return side ? `takeExit${side}` : TURN_INSTRUCTIONS[direction]
    case 'uTurn':
      return 'makeUTurn'
    case 'roundabout':
      return 'enterRoundabout'
    case 'arrive':
      return side ? `arrive${side}` : 'arriveAhead'
  }
}
