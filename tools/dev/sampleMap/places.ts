import { parsePoint } from './geometry'
import { type SampleOsm, toNameTags } from './SampleOsm'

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

export const addPlaces = (osm: SampleOsm): void => {
  for (const [tag, names, point] of PLACES) {
    const [key, value] = tag.split('=')
    osm.addNode(parsePoint(point), { ...toNameTags(names), [key]: value })
  }
}
