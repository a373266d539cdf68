export interface EngineFacts {
  engineCc: number | undefined
  isHybrid: boolean
}

/** FXE and FXS end the codes of Toyota's hybrid engines. */
const HYBRID_ENGINE = /hybrid|\b[PF]?HEV\b|-FX[ES]\b/i
const MILD_OR_OPTIONAL_HYBRID = /mild|48 ?V|\b(non|not|no|except|if|or)\b/i

/** Honda's codes state the displacement in decilitres: R18A1 has 1.8 litres. */
const HONDA_ENGINE_CODE = /^[BCDFGHJKLR]([1-3]\d)[A-Z][A-Z\d]\b/
/** Its hybrid engines have three letters instead. */
const HONDA_HYBRID_ENGINE_CODE = /^(ECA|LDA|LE[AB]|LF[ABC])-?\d\b/
const HONDA_HYBRID_ENGINE_CC: Record<string, number> = { EC: 995, LD: 1339, LE: 1497, LF: 1993 }

/** Reads the free text that is all vPIC has on the engines of most Hondas and many hybrids. */
export const parseEngineDescription = (description: string): EngineFacts => {
  if (HONDA_HYBRID_ENGINE_CODE.test(description)) {
    return { engineCc: HONDA_HYBRID_ENGINE_CC[description.slice(0, 2)], isHybrid: true }
  }
  const [, decilitres] = HONDA_ENGINE_CODE.exec(description) ?? []
  return {
    engineCc: decilitres ? Number(decilitres) * 100 : undefined,
    isHybrid: HYBRID_ENGINE.test(description) && !MILD_OR_OPTIONAL_HYBRID.test(description),
  }
}
