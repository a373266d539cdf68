import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { parsePoint } from './geometry'
import { type SampleOsm, toNameTags } from './SampleOsm'

type Town = [names: string, point: string, population: number, elevationM: number]

export const TOWNS: Town[] = [
  ['თბილისი|Tbilisi|Тбилиси', '41.6934,44.8015', 1_300_000, 420],
  ['ბათუმი|Batumi|Батуми', '41.6509,41.636', 235_000, 5],
  ['ქუთაისი|Kutaisi|Кутаиси', '42.2716,42.7054', 160_000, 150],
  ['რუსთავი|Rustavi|Рустави', '41.5437,45.0113', 132_000, 340],
  ['სოხუმი|Sokhumi|Сухуми', '43.0031,41.0197', 65_000, 10],
  ['გორი|Gori|Гори', '41.9818,44.1118', 50_000, 590],
  ['ზუგდიდი|Zugdidi|Зугдиди', '42.5088,41.8709', 40_000, 110],
  ['ფოთი|Poti|Поти', '42.142,41.675', 39_000, 2],
  ['ცხინვალი|Tskhinvali|Цхинвали', '42.2257,43.97', 30_000, 870],
  ['ხაშური|Khashuri|Хашури', '41.9973,43.5987', 25_000, 700],
  ['მარნეული|Marneuli|Марнеули', '41.4759,44.8089', 24_000, 410],
  ['სამტრედია|Samtredia|Самтредиа', '42.1625,42.3417', 22_000, 25],
  ['ზესტაფონი|Zestaponi|Зестафони', '42.1084,43.0417', 20_000, 160],
  ['თელავი|Telavi|Телави', '41.9198,45.4732', 20_000, 740],
  ['სენაკი|Senaki|Сенаки', '42.2689,42.0678', 18_000, 30],
  ['ახალციხე|Akhaltsikhe|Ахалцихе', '41.639,42.9826', 17_000, 1000],
  ['ქობულეთი|Kobuleti|Кобулети', '41.8114,41.78', 17_000, 5],
  ['ოზურგეთი|Ozurgeti|Озургети', '41.9244,42.0068', 14_000, 80],
  ['ბორჯომი|Borjomi|Боржоми', '41.8412,43.3824', 11_000, 810],
  ['საგარეჯო|Sagarejo|Сагареджо', '41.7336,45.3318', 10_000, 750],
  ['მცხეთა|Mtskheta|Мцхета', '41.8451,44.7188', 8000, 470],
  ['გურჯაანი|Gurjaani|Гурджаани', '41.7429,45.8011', 8000, 420],
  ['ახალქალაქი|Akhalkalaki|Ахалкалаки', '41.4056,43.4863', 7000, 1710],
  ['ლანჩხუთი|Lanchkhuti|Ланчхути', '42.0903,42.0324', 6000, 20],
  ['ლაგოდეხი|Lagodekhi|Лагодехи', '41.8204,46.2745', 6000, 440],
  ['მესტია|Mestia|Местиа', '43.0456,42.7297', 2000, 1410],
  ['ამბროლაური|Ambrolauri|Амбролаури', '42.5211,43.1622', 2000, 550],
  ['სიღნაღი|Sighnaghi|Сигнахи', '41.6186,45.9217', 1500, 790],
  ['სტეფანწმინდა|Stepantsminda|Степанцминда', '42.6571,44.6426', 1300, 1740],
  ['ფასანაური|Pasanauri|Пасанаури', '42.3506,44.6889', 1100, 1050],
  ['სარფი|Sarpi|Сарпи', '41.5245,41.5505', 800, 20],
  ['გუდაური|Gudauri|Гудаури', '42.4776,44.4762', 100, 2200],
  ['ომალო|Omalo|Омало', '42.3717,45.6336', 50, 1880],
]

/** By English name. */
export const TOWN_POINTS: Record<string, LatLon> = Object.fromEntries(
  TOWNS.map(([names, point]) => [names.split('|')[1], parsePoint(point)]),
)

const getPlaceTag = (population: number): string => {
  if (population >= 30_000) {
    return 'city'
  }
  return population >= 1200 ? 'town' : 'village'
}

export const addTowns = (osm: SampleOsm): void => {
  for (const [names, point, population] of TOWNS) {
    osm.addNode(parsePoint(point), {
      ...toNameTags(names),
      place: getPlaceTag(population),
      population: String(population),
    })
  }
  osm.addNode(TOWN_POINTS.Tbilisi, { capital: 'yes' })
}
