import { createFieldTable, createModelTable, createSteeringTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'
import { BMW_ENGINES } from './bmwEngines'

/** Positions 4–7 are the type code: two characters for the body, one for the engine and one for the market. */
const MODELS = createModelTable(4, [
  // E81–E88, F20, F40
  ['U[ABD-HK] 1[A-ENPR-V] 2[PR] 7[K-N]', '1 Series', 'hatchback'],
  ['U[CLMNPR]', '1 Series', 'sedan'],
  // F22, F45
  ['1[F-M] 2[A-N] 6[STVWYZ]', '2 Series', null],
  // E30, E36, E46, E90, F30, G20
  [
    'A[A-DFJL-NSVYZ] B[ABD-SV-Y] C[A-D] E[R-W] V[A-H] P[F-S] W[A-EK-MR] K[D-G] D[W-Y] 3[A-F] 8[A-F] 5[FPRU-X]',
    '3 Series',
    'sedan',
  ],
  ['A[PRTUWX] C[EFGST] E[LNPXZ] V[R-W] U[S-Y] 3[G-LXYZ] 8[G-LTXYZ] 6[K-N]', '3 Series', 'hatchback'],
  ['EY', '3 Series', null],
  // F32
  ['3[NPR-V] 4[A-Z]', '4 Series', null],
  // E34, E39, E60, F10, G30
  ['H[A-E] D[D-FL-NT] N[A-FRT-Y] F[PR-WZ] X[AGH] 5[A-E] J[A-FKRS]', '5 Series', 'sedan'],
  ['H[G-KR] D[GHJPRS] N[G-PS] P[T-Y] M[T-X] X[BL] S[NPZ] 5[G-N] J[L-PT]', '5 Series', 'hatchback'],
  // E63, F12, G32
  ['E[ABHK] L[W-Z] Y[MP] 6[A-H]', '6 Series', 'sedan'],
  ['J[V-X]', '6 Series', 'hatchback'],
  // E32, E38, E65, F01, G11
  ['G[A-N] H[L-N] K[A-CMX] Y[A-G] 7[A-JR-W]', '7 Series', 'sedan'],
  ['BC DZ FY GV GW', '8 Series', 'sedan'],
  ['V[L-PX-Z] H[S-U] J[GHJ]', 'X1', 'suv'],
  ['Y[H-LN]', 'X2', 'suv'],
  ['P[A-E] W[X-Z] T[RSX-Z] UZ', 'X3', 'suv'],
  ['X[WX] [UV]J 2V', 'X4', 'suv'],
  ['F[ABEF] Z[VW] K[R-T] LS C[RV] JU T[AH]', 'X5', 'suv'],
  ['F[GH] K[U-W] CY GT', 'X6', 'suv'],
  ['C[WX] TB', 'X7', 'suv'],
  ['C[H-N]', 'Z3', null],
  ['B[TUZ] DU L[LM] HF[135]', 'Z4', null],
])

/** From 2019 the halves are swapped: one digit for the engine, one for the market and two letters for the body. */
const RECENT_MODELS = createModelTable(6, [
  ['GE', '1 Series', 'hatchback'],
  ['A[K-M] CM EA', '2 Series', null],
  ['D[YZ] F[FSYZ]', '3 Series', null],
  ['A[PRTVW] HB', '4 Series', null],
  ['AG B[HJKN] F[JK]', '5 Series', null],
  ['EH', '7 Series', 'sedan'],
  ['A[ABD] E[EFG]', 'X1', 'suv'],
  ['GM', 'X2', 'suv'],
  ['BZ D[NP] G[PR]', 'X3', 'suv'],
  ['DT', 'X4', 'suv'],
  ['E[UV]', 'X5', 'suv'],
  ['EY', 'X6', 'suv'],
  ['E[MN]', 'X7', 'suv'],
])

const M_MODELS = createModelTable(4, [
  ['1[HJ] 2U', 'M2', 'sedan'],
  ['B[FGKLR] C[BD] DX KG PM VA W[DL] 3C 8M', 'M3', 'sedan'],
  ['3[RU] 4[YZ]', 'M4', 'sedan'],
  ['HD DE NB FV JF', 'M5', 'sedan'],
  ['E[HK] L[XZ] 6[CE]', 'M6', 'sedan'],
  ['TS', 'X3', 'suv'],
  ['GY KT JU', 'X5', 'suv'],
  ['GZ KW CY', 'X6', 'suv'],
])

const MINI_MODELS = createModelTable(4, [
  ['R[A-H] M[EFGRS] S[RUVW] Z[NPR] X[MNPR-UX] W[GHJ]', 'Cooper', 'hatchback'],
  ['M[HLMN] Z[E-H] L[NRUV]', 'Clubman', 'hatchback'],
  ['Z[A-D] XD Y[S-Z]', 'Countryman', 'suv'],
  ['RS SS', 'Paceman', 'suv'],
])

const STEERING_SIDES = createSteeringTable(7, { left: '1', right: '2' })

export const BMW_FORMATS: VinFormat[] = [
  { make: 'BMW', pattern: /^WBA.[A-Z]\d[124-9]0|^X4X.[A-Z]\d\d/, tables: [MODELS, BMW_ENGINES, STEERING_SIDES] },
  {
    make: 'BMW',
    pattern: /^WBA\d[126][A-Z]{2}0/,
    tables: [RECENT_MODELS, createSteeringTable(5, { left: '1', right: '2' })],
  },
  {
    make: 'BMW',
    pattern: /^WBS.[A-Z]\d[12]0/,
    tables: [M_MODELS, createFieldTable(1, [['WBS', { fuel: 'petrol' }]]), STEERING_SIDES],
  },
  {
    make: 'BMW',
    pattern: /^WBY.[A-Z]\d[12]0/,
    tables: [
      createModelTable(4, [
        ['[17]Z 8P', 'i3', 'hatchback'],
        ['2Z', 'i8', null],
      ]),
      STEERING_SIDES,
    ],
  },
  { make: 'Mini', pattern: /^WMW[A-Z]{2}\d[12]0/, tables: [MINI_MODELS, STEERING_SIDES] },
]
