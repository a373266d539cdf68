import { createStrip, parsePoint, parsePoints, smoothLine } from '../geometry'
import { type SampleOsm, toNameTags } from '../SampleOsm'
import { addBuildings } from './buildings'
import { EMBANKMENT_OFFSET_M, RIVER } from './junctions'
import { addStreets, createStreets } from './streets'

const RIVER_HALF_WIDTH_M = 42

const BUILT_UP_AREA =
  '41.8,44.75 41.79,44.82 41.73,44.82 41.7,44.87 41.665,44.85 41.685,44.79 41.703,44.77 41.708,44.73 41.735,44.725 41.745,44.755'

const PARKS: [names: string, corners: string][] = [
  ['ვაკის პარკი|Vake Park|парк Ваке', '41.7113,44.7495 41.7062,44.7488 41.7058,44.7435 41.7115,44.7425'],
  [
    'მთაწმინდის პარკი|Mtatsminda Park|парк Мтацминда',
    '41.6985,44.786 41.696,44.7915 41.6925,44.791 41.691,44.781 41.696,44.777',
  ],
  ['რიყის პარკი|Rike Park|парк Рике', '41.696,44.8088 41.6952,44.8112 41.6925,44.8128 41.6917,44.8108'],
  ['მზიურის პარკი|Mziuri Park|парк Мзиури', '41.7145,44.779 41.7115,44.778 41.7115,44.768 41.7145,44.769'],
]

/** The businesses are invented. */
const PLACES: [tag: string, names: string, point: string][] = [
  ['place=suburb', 'ვაკე|Vake|Ваке', '41.708,44.76'],
  ['place=suburb', 'საბურთალო|Saburtalo|Сабуртало', '41.7245,44.758'],
  ['place=suburb', 'ჩუღურეთი|Chughureti|Чугурети', '41.713,44.799'],
  ['place=suburb', 'სოლოლაკი|Sololaki|Сололаки', '41.6905,44.799'],
  ['place=suburb', 'ავლაბარი|Avlabari|Авлабари', '41.694,44.818'],
  ['historic=castle', 'ნარიყალა|Narikala Fortress|Нарикала', '41.688,44.8086'],
  [
    'amenity=place_of_worship',
    'სამების საკათედრო ტაძარი|Holy Trinity Cathedral|Собор Святой Троицы',
    '41.6975,44.8166',
  ],
  ['amenity=theatre', 'ოპერის თეატრი|Opera House|Театр оперы и балета', '41.7014,44.7962'],
  ['tourism=museum', 'ეროვნული მუზეუმი|National Museum|Национальный музей', '41.696,44.8003'],
  [
    'amenity=university',
    'თბილისის სახელმწიფო უნივერსიტეტი|Tbilisi State University|Тбилисский университет',
    '41.7098,44.778',
  ],
  ['railway=station', 'ცენტრალური სადგური|Central Station|Центральный вокзал', '41.7213,44.7992'],
  ['amenity=hospital', 'საქალაქო საავადმყოფო|City Hospital|Городская больница', '41.7255,44.762'],
  ['amenity=fuel', 'მტკვარი ოილი|Mtkvari Oil', '41.7038,44.7972'],
  ['amenity=fuel', 'ვაკე პეტროლი|Vake Petrol', '41.7113,44.7565'],
  ['amenity=fuel', 'დიღომი ოილი|Dighomi Oil', '41.756,44.7739'],
  ['amenity=fuel', 'ხაშური ოილი|Khashuri Oil', '42.0352,43.75'],
  ['amenity=parking', 'მოედნის პარკინგი|Square Parking', '41.6943,44.8012'],
  ['amenity=parking', 'სადგურის პარკინგი|Station Parking', '41.7202,44.7975'],
  ['amenity=vehicle_inspection', 'ტექდათვალიერება დიდუბე|Didube Inspection Centre', '41.728,44.7886'],
  ['amenity=charging_station', 'ელდამტენი ვერა|Vera Charging', '41.7064,44.7869'],
  ['amenity=car_wash', 'ავტოსამრეცხაო წვეთი|Tsveti Car Wash', '41.717,44.7487'],
  ['shop=car_repair', 'ავტოსერვისი ოსტატი|Ostati Car Service', '41.725,44.7896'],
]

export const addTbilisi = (osm: SampleOsm): void => {
  const river = smoothLine(RIVER, 80)
  osm.addWay(river, { ...toNameTags('მტკვარი|Mtkvari|Кура'), waterway: 'river' })
  osm.addArea(
    createStrip(river, () => RIVER_HALF_WIDTH_M),
    { natural: 'water' },
  )
  osm.addArea(parsePoints(BUILT_UP_AREA), { landuse: 'residential' })
  for (const [names, corners] of PARKS) {
    osm.addArea(parsePoints(corners), { ...toNameTags(names), leisure: 'park' })
  }
  for (const [tag, names, point] of PLACES) {
    const [key, value] = tag.split('=')
    osm.addNode(parsePoint(point), { ...toNameTags(names), [key]: value })
  }

  const streets = createStreets()
  addStreets(osm, streets)
  addBuildings(osm, streets, [
    createStrip(river, () => EMBANKMENT_OFFSET_M),
    ...PARKS.map(([, corners]) => parsePoints(corners)),
  ])
}
