// Causes, mechanic and urgency follow from the component's family and the kind of failure. An exception overrides them.

import type { Assessment } from '../../mobile/domain/troubleCodes/catalogTables'
import { MECHANICS, STOP_REASONS, URGENCIES, type Urgency } from '../../mobile/domain/troubleCodes/troubleCode'
import type { CatalogSource } from './readSource'
import { parseOption, splitList } from './sourceCells'

export interface CodeFacts {
  /** The id of the cause that blames the component itself. Empty when the component is a system or a quantity. */
  part: string
  family: CatalogSource['families'][number]
  failureKind: CatalogSource['failureKinds'][number]
  exception?: CatalogSource['exceptions'][number]
}

const MAX_CAUSE_COUNT = 5
const SENSOR_PARTS = ['sensor', 'switch']

/** The mechanical causes of a family cannot explain a fault in one of these. */
const ELECTRICAL_PARTS = ['switch', 'lamp', 'relay', 'module', 'signal', 'heater']

/** These burn out more often than their wiring fails. */
const CONSUMABLE_PARTS = ['lamp', 'glowPlug']

/** High voltage and pyrotechnics need their specialist, whatever the kind of failure. */
const EXCLUSIVE_MECHANICS = ['hybrid', 'airbags']

const listFamilyCauseIds = ({ part, family }: CodeFacts): string[] => {
  if (ELECTRICAL_PARTS.includes(part)) {
    return ['connector']
  }
  return splitList(part === 'sensor' ? family.sensorCauses : family.causes)
}

export const listCauseIds = (facts: CodeFacts): string[] => {
  const placeholders: Record<string, string[]> = {
    $part: splitList(facts.part),
    $family: listFamilyCauseIds(facts),
    $wiring: [facts.family.wiringCause],
  }
  const causeIds = splitList(facts.exception?.causes || facts.failureKind.causes).flatMap(
    (id) => placeholders[id] ?? id,
  )
  const firstCauseIds = CONSUMABLE_PARTS.includes(facts.part) ? [facts.part] : []
  return [...new Set([...firstCauseIds, ...causeIds])].slice(0, MAX_CAUSE_COUNT)
}

const deriveUrgency = ({ part, family, failureKind }: CodeFacts): Urgency => {
  if (part === 'lamp') {
    return ['lighting', 'brakeSwitch'].includes(family.id) ? 'medium' : 'low'
  }
  const toLevel = (cell: string): number => URGENCIES.indexOf(parseOption(cell, URGENCIES))
  const familyLevel = toLevel(SENSOR_PARTS.includes(part) ? family.sensorUrgency : family.urgency)
  const minLevel = toLevel(failureKind.minUrgency || 'low')
  const maxLevel = toLevel(failureKind.maxUrgency || 'high')
  return URGENCIES[Math.min(Math.max(familyLevel, minLevel), maxLevel)]
}

export const assessCode = (facts: CodeFacts): Omit<Assessment, 'isMeaningConfirmed'> => {
  const { family, failureKind, exception } = facts
  const isFamilyMechanic = EXCLUSIVE_MECHANICS.includes(family.mechanic) || !failureKind.mechanic
  return {
    mechanic: parseOption(isFamilyMechanic ? family.mechanic : failureKind.mechanic, MECHANICS),
    urgency: exception?.urgency ? parseOption(exception.urgency, URGENCIES) : deriveUrgency(facts),
    isMisfire: family.id === 'misfire',
    stopReason: exception?.stopReason ? parseOption(exception.stopReason, STOP_REASONS) : null,
  }
}
