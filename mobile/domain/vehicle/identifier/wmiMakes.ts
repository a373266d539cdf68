import { findManufacturer } from './matchUsSchemas'
import type { VinTables } from './vinTables'

/** WMIs outside North America, by make. These take precedence over vPIC, which lacks most of them. */
const WMIS_BY_MAKE: Record<string, string> = {
  'Alfa Romeo': 'ZAR ZAS',
  Audi: 'TRU WA1 WAU WUA',
  BAIC: 'LNB',
  BMW: 'LBV WBA WBS WBX WBY X4X',
  BYD: 'LC0 LGX LPE',
  Changan: 'LS4 LS5 LS6',
  Chery: 'LVT LVV',
  Chevrolet: 'KL1 X9L',
  Citroen: 'VF7 VR7',
  Dacia: 'UU1',
  Daewoo: 'KLA KLY SUP',
  Daihatsu: 'JDA',
  Dongfeng: 'LDP',
  DS: 'VR1',
  Fiat: '9BD NM4 SUF VXF ZFA',
  Ford: '6FP 9BF AFA LVS MAJ MNA MNB MPB NM0 SFA VS6 WF0 X9F Z6F',
  Foton: 'LVA',
  GAC: 'HAC LMG',
  GAZ: 'X96 XTH',
  Geely: 'LB3 Y4K',
  Honda: 'JHL JHM LHG LUC LVH MAK MRH NLA SHH SHS',
  Hyundai: 'KMC KMF KMH KMJ LBE MAL NLH TMA X7M',
  Isuzu: 'JAA JAC MPA',
  Iveco: 'ZCF',
  JAC: 'LJ1',
  Jaguar: 'SAD SAJ',
  Kia: 'KNA KNB KNC KNE LJD MZB U5Y U6Y',
  Lada: 'XTA',
  Lancia: 'ZLA',
  'Land Rover': 'SAL',
  Leapmotor: 'LFZ',
  Lexus: 'JT6 JT8 JTH JTJ',
  Mahindra: 'MA1',
  Mazda: 'JM0 JM6 JM7 JMZ MM0 MM6 MM7 MM8 MP2',
  'Mercedes-Benz': 'LE4 VSA W1K W1N W1V WDB WDC WDD WDF',
  MG: 'LSJ',
  Mini: 'WMW WMZ',
  Mitsubishi: 'JMB JMF JMY MMA MMB MMC XMC Z8T',
  Moskvich: 'XTB',
  Nissan: 'ADN JN1 MDH MNT SJN VSK Z8N',
  Opel: 'VXK W0L W0V',
  Peugeot: 'VF3 VR3',
  Porsche: 'WP0 WP1',
  Renault: 'VF1 VF8 X7L',
  Rover: 'SAR',
  Saab: 'YS3',
  Seat: 'VSS',
  Skoda: 'TMB',
  Smart: 'HES W1A WME',
  SsangYong: 'KPA KPB KPT',
  Subaru: 'JF1 JF2',
  Suzuki: 'JS2 JS3 JSA MA3 MBH MMS TSM VSE',
  Tesla: 'LRW XP7',
  Toyota: '6T1 AHT JT1 JT2 JT3 JT4 JT7 JTD JTE JTF JTM JTN JTP LFM LVG MHF MR0 MR1 MR2 NMT SB1 VNK XW7',
  UAZ: 'XTT',
  Volkswagen: '8AW 9BW AAV WV1 WV2 WV3 WV4 WVG WVW',
  Volvo: 'LVY LYV XLB YV1 YV4',
  XPeng: 'L1N',
  ZAZ: 'XTE Y6D',
}

/** WMIs of several makes, of which vPIC lists only the one sold in the US. */
const SHARED_WMIS = ['6G1', 'L6T', 'LSG', 'LVP']

export const findWmiMake = (vin: string, tables: VinTables): string | undefined => {
  const wmi = vin.slice(0, 3)
  if (SHARED_WMIS.includes(wmi)) {
    return undefined
  }
  return (
    Object.keys(WMIS_BY_MAKE).find((make) => WMIS_BY_MAKE[make].includes(wmi)) ?? findManufacturer(vin, tables)?.make
  )
}
