import { Polygon } from '../../../../mobile/domain/geo/Polygon'
import { OsmData } from '../../../mapPack/osm/OsmData'
import { readSearchFeatures } from '../../../mapPack/search/buildSearchIndexes'

const elements = []

const addElement = (element) => {
  const id = elements.length + 1
  elements.push({ ...element, id })
  return id
}

const addNode = (lat, lon, tags?) => addElement({ type: 'node', lat, lon, tags })
const addStreet = (lat, lons, tags) => addElement({ type: 'way', refs: lons.map((lon) => addNode(lat, lon)), tags })
const listCorners = (lat, lon, radius) =>
  [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
  ].map(([north, east]) => ({ lat: lat + north * radius, lon: lon + east * radius }))

const addSquare = (lat, lon, radius, tags?) => {
  const refs = listCorners(lat, lon, radius).map((corner) => addNode(corner.lat, corner.lon))
  return addElement({ type: 'way', refs: [...refs, refs[0]], tags })
}
const addRelation = (ref, role, tags) => addElement({ type: 'relation', members: [{ type: 'way', ref, role }], tags })

const createSquarePolygon = (lat, lon, radius) => {
  const corners = listCorners(lat, lon, radius)
  return Polygon.fromRings([[...corners, corners[0]]])
}

addNode(41.69, 44.8, { place: 'city', name: 'თბილისი', population: '1200000' })
addNode(42.27, 42.7, { place: 'city', name: 'ქუთაისი', population: '130000' })
addNode(41.84, 44.72, { place: 'town', name: 'მცხეთა' })
addNode(42.66, 44.64, { place: 'town', name: 'სტეფანწმინდა', old_name: 'ყაზბეგი' })
addNode(41.89, 44.7, { place: 'village', name: 'ახალსოფელი' })
addNode(42.2, 42.6, { place: 'village', name: 'ახალსოფელი' })
addNode(42.23, 43.97, { place: 'city', name: 'ცხინვალი' })
addNode(38, 44.5, { place: 'city', name: 'Abroad' })
addRelation(addSquare(41.87, 44.71, 0.05), 'outer', { admin_level: '6', name: 'მცხეთის მუნიციპალიტეტი' })

const AVENUE = 'ილია ჭავჭავაძის გამზირი'
addStreet(41.71, [44.76, 44.77], { highway: 'primary', name: AVENUE })
addStreet(41.71, [44.77, 44.78], { highway: 'primary', name: AVENUE, 'name:en': 'Ilia Chavchavadze Avenue' })
addStreet(42.26, [42.69, 42.7], { highway: 'residential', name: 'ჭავჭავაძის ქუჩა' })
addStreet(41.692, [44.8, 44.803], { highway: 'residential', name: 'ქუთაისის ქუჩა' })
addStreet(41.68, [44.8, 44.803], { highway: 'residential', name: '9 აპრილის ქუჩა' })
addStreet(41.405, [43.48, 43.49], { highway: 'residential', name: 'Տերյան', 'name:ka': 'ტერიანის ქუჩა' })
addStreet(41.406, [43.48, 43.49], { highway: 'residential', name: 'Չարենց', 'name:ka': 'ჩარენცის ქუჩა' })

addNode(41.7105, 44.762, { 'addr:street': AVENUE, 'addr:housenumber': '12ა' })
addNode(41.7105, 44.761, { 'addr:street': AVENUE, 'addr:housenumber': '12' })
addNode(41.7105, 44.763, { 'addr:street': AVENUE, 'addr:housenumber': '15-19' })
addNode(41.7105, 44.764, { 'addr:street': 'Chavchavadze Ave', 'addr:housenumber': '20' })
addSquare(41.7105, 44.765, 0.0001, { 'addr:street': AVENUE, 'addr:housenumber': '30' })
addRelation(addSquare(41.7105, 44.766, 0.0001), 'outer', {
  type: 'multipolygon',
  'addr:street': AVENUE,
  'addr:housenumber': '40',
})
addRelation(addSquare(41.7105, 44.767, 0.0001, { 'addr:housenumber': '50' }), 'house', {
  type: 'associatedStreet',
  name: AVENUE,
})
addNode(41.6802, 44.801, { 'addr:street': '9 აპრილის ქუჩა', 'addr:housenumber': '9' })
addNode(41.78, 44.81, { 'addr:place': 'გლდანის I მიკრო-რაიონი', 'addr:housenumber': '3' })
addNode(41.79, 44.82, { 'addr:place': 'გლდანის III მიკრო-რაიონი', 'addr:housenumber': '7' })

addNode(41.7, 44.8, { amenity: 'fuel', name: 'Near Oil' })
addSquare(41.7, 44.8, 0.0001, { amenity: 'fuel', name: 'Near Oil' })
addNode(41.75, 44.8, { amenity: 'fuel' })
addNode(42.23, 43.96, { amenity: 'fuel', name: 'Occupied Oil' })
addNode(41.691, 44.8, { amenity: 'cafe', name: 'Fuel' })
addNode(41.691, 44.8, { amenity: 'parking', access: 'private' })
addNode(41.72, 44.75, { amenity: 'clinic', name: 'ჯანმრთელობის სახლი' })
addNode(41.69, 44.9, { shop: 'mall', name: 'East Point' })
addNode(42.271, 42.701, { amenity: 'pharmacy', name: 'Panacea' })
// Five unnamed chargers in a row, 56 m apart.
for (let index = 0; index < 5; index++) {
  addNode(41.73 + index * 0.0005, 44.8, { amenity: 'charging_station' })
}

export const SEARCH_FEATURES = readSearchFeatures(OsmData.fromElements(elements), {
  country: createSquarePolygon(42, 44, 2),
  occupied: createSquarePolygon(42.25, 44, 0.1),
})
