import type { LandcoverKind, RoadKind } from './tileSchema'

export interface MapPalette {
  land: string
  abroad: string
  landcover: Record<LandcoverKind, string>
  hillShadow: string
  hillHighlight: string
  water: string
  building: string
  buildingOutline: string
  occupied: string
  border: string
  runway: string
  railway: string
  road: Record<RoadKind, string>
  roadCasing: Record<RoadKind, string>
  label: string
  labelSecondary: string
  labelMuted: string
  labelWater: string
  labelOccupied: string
  labelHalo: string
  labelOnShield: string
  poiOpacity: number
  route: string
  routeCasing: string
  routeDriven: string
}

// Orange is reserved for the route, so no road is warmer than yellow.
export const DAY_PALETTE: MapPalette = {
  land: '#F3F1E7',
  abroad: '#E7E6E3',
  landcover: {
    farmland: '#EFF0DA',
    residential: '#EEEAE3',
    industrial: '#E8E4E4',
    grass: '#E2EDCD',
    wood: '#C9E2B6',
    park: '#C6E6B2',
    pitch: '#B7DFB9',
    sand: '#F6EBC8',
    glacier: '#F7FBFF',
  },
  hillShadow: '#5C6B43',
  hillHighlight: '#FFFFFF',
  water: '#A2D2F0',
  building: '#E0DAD1',
  buildingOutline: '#D0C8BC',
  occupied: '#B5483F',
  border: '#8E849E',
  runway: '#D3D3DC',
  railway: '#A5A5AD',
  road: {
    track: '#B3A184',
    service: '#FFFFFF',
    minor: '#FFFFFF',
    tertiary: '#FFFFFF',
    secondary: '#FFFAE0',
    primary: '#FFF0B3',
    trunk: '#FFE082',
    motorway: '#FFD666',
  },
  roadCasing: {
    track: '#B3A184',
    service: '#D9D4CB',
    minor: '#CFC9BF',
    tertiary: '#BFB8AC',
    secondary: '#C9BD94',
    primary: '#CFB76E',
    trunk: '#CDA748',
    motorway: '#C39730',
  },
  label: '#24262B',
  labelSecondary: '#4B4F57',
  labelMuted: '#5D5F67',
  labelWater: '#2F6C99',
  labelOccupied: '#96352D',
  labelHalo: '#FFFFFF',
  labelOnShield: '#FFFFFF',
  poiOpacity: 1,
  route: '#F37022',
  routeCasing: '#A33C06',
  routeDriven: '#A9ADB5',
}

export const NIGHT_PALETTE: MapPalette = {
  land: '#1F232B',
  abroad: '#16181D',
  landcover: {
    farmland: '#212629',
    residential: '#22262F',
    industrial: '#262831',
    grass: '#1F2B28',
    wood: '#1C3028',
    park: '#1D3427',
    pitch: '#203C2E',
    sand: '#302F2A',
    glacier: '#303947',
  },
  hillShadow: '#000000',
  hillHighlight: '#5D6B7E',
  water: '#16364F',
  building: '#2B303B',
  buildingOutline: '#343A47',
  occupied: '#E0756C',
  border: '#8D87A6',
  runway: '#363B48',
  railway: '#555B69',
  road: {
    track: '#5A5548',
    service: '#343A47',
    minor: '#3C4352',
    tertiary: '#485062',
    secondary: '#525C70',
    primary: '#5F6A81',
    trunk: '#72809B',
    motorway: '#8190AD',
  },
  roadCasing: {
    track: '#5A5548',
    service: '#1B1E25',
    minor: '#191C22',
    tertiary: '#171A20',
    secondary: '#171A20',
    primary: '#14161B',
    trunk: '#14161B',
    motorway: '#14161B',
  },
  label: '#EDEFF3',
  labelSecondary: '#C3C9D4',
  labelMuted: '#939BA9',
  labelWater: '#7FB2D9',
  labelOccupied: '#F0A39C',
  labelHalo: '#171A20',
  labelOnShield: '#FFFFFF',
  poiOpacity: 0.85,
  route: '#FF9552',
  routeCasing: '#7A3510',
  routeDriven: '#6B7384',
}
