import type { OsmTags } from '../../../mapPack/osm/OsmElement'

const PRIMARY = { highway: 'primary', maxspeed: '60' }
const SECONDARY = { highway: 'secondary', maxspeed: '50' }
const TERTIARY = { highway: 'tertiary', maxspeed: '40' }
const ONE_WAY = { ...SECONDARY, oneway: 'yes' }
const BRIDGE = { ...SECONDARY, bridge: 'yes' }
const TURN_LANES = { 'lanes:forward': '3', 'turn:lanes:forward': 'left|through|through;right' }

export const EMBANKMENT_TAGS = { highway: 'secondary', maxspeed: '40' }

export const ROUNDABOUTS: { names: string; junction: string; radiusM: number }[] = [
  { names: 'თავისუფლების მოედანი|Freedom Square|площадь Свободы', junction: 'freedomSquare', radiusM: 40 },
  { names: 'გმირთა მოედანი|Heroes Square|площадь Героев', junction: 'heroesSquare', radiusM: 55 },
]

export const STREETS: [names: string, tags: OsmTags, points: string][] = [
  ['რუსთაველის გამზირი', PRIMARY, 'freedomSquare parliament opera rustaveli'],
  ['კოსტავას ქუჩა', { ...PRIMARY, ...TURN_LANES }, 'rustaveli philharmonia'],
  ['კოსტავას ქუჩა', PRIMARY, 'philharmonia heroesSquare'],
  ['კოსტავას ქუჩა', PRIMARY, 'heroesSquare sportsPalace'],
  ['პეკინის გამზირი', { ...PRIMARY, ...TURN_LANES }, 'sportsPalace kazbegi vazha gagarin'],
  ['გაგარინის ქუჩა', PRIMARY, 'gagarin 41.735,44.7735 41.742,44.7745'],
  ['შარტავას ქუჩა', TERTIARY, 'gagarin 41.738,44.766'],
  ['დავით აღმაშენებლის ხეივანი', { ...PRIMARY, maxspeed: '80' }, '41.742,44.7745 41.756,44.7735 dighomi 41.797,44.764'],
  ['მელიქიშვილის გამზირი', SECONDARY, 'philharmonia university'],
  ['ჭავჭავაძის გამზირი', SECONDARY, 'university vakePark'],
  ['ვარაზისხევის ქუჩა', SECONDARY, 'university varaziskhevi heroesSquare'],
  ['თამარაშვილის ქუჩა', SECONDARY, 'vakePark kazbegiWest vazhaWest'],
  ['ვაჟა-ფშაველას გამზირი', ONE_WAY, 'vazha vazhaWest'],
  ['ყაზბეგის გამზირი|Kazbegi Avenue', ONE_WAY, 'kazbegiWest kazbegi'],
  ['ლეონიძის ქუჩა', TERTIARY, 'freedomSquare sololaki'],
  ['კოტე აფხაზის ქუჩა', { ...TERTIARY, oneway: 'yes' }, 'freedomSquare 41.6922,44.806 metekhi'],
  ['ბარათაშვილის ქუჩა', SECONDARY, 'freedomSquare 41.6957,44.8035 baratashvili'],
  ['ათონელის ქუჩა', TERTIARY, 'parliament dryBridge'],
  ['ჯავახიშვილის ქუჩა', TERTIARY, 'rustaveli galaktioni'],
  ['მარჯანიშვილის ქუჩა', TERTIARY, 'galaktioniLeft marjanishvili 41.712,44.8018'],
  ['თამარ მეფის გამზირი', SECONDARY, 'heroesSquare tamar'],
  ['თამარ მეფის გამზირი', SECONDARY, 'tamarLeft tamarAvenue station'],
  ['აღმაშენებლის გამზირი', TERTIARY, 'dryBridgeLeft saarbrucken marjanishvili tamarAvenue'],
  ['წერეთლის გამზირი|Tsereteli Avenue|проспект Церетели', SECONDARY, 'tamarAvenue 41.732,44.7868 vakhushtiLeft'],
  ['ქეთევან წამებულის გამზირი', SECONDARY, 'metekhiLeft avlabari 41.6895,44.826 isani'],
  ['ვახუშტის ხიდი', BRIDGE, 'vakhushti vakhushtiLeft'],
  ['თამარ მეფის ხიდი', BRIDGE, 'tamar tamarLeft'],
  ['გალაკტიონის ხიდი', BRIDGE, 'galaktioni galaktioniLeft'],
  ['მშრალი ხიდი|Dry Bridge|Сухой мост', BRIDGE, 'dryBridge dryBridgeLeft'],
  ['ბარათაშვილის ხიდი', BRIDGE, 'baratashvili baratashviliLeft'],
  ['მეტეხის ხიდი', BRIDGE, 'metekhi metekhiLeft'],
  ['ასათიანის ქუჩა', { highway: 'residential' }, 'sololaki asatianiBollard 41.6922,44.806'],
  // A dual carriageway, westbound and then eastbound, and the two gaps in its median.
  ['უნივერსიტეტის ქუჩა', ONE_WAY, 'kazbegiWest 41.7221,44.746 firstGapNorth secondGapNorth'],
  ['უნივერსიტეტის ქუჩა', ONE_WAY, 'secondGapNorth 41.7221,44.736 41.722,44.735'],
  ['უნივერსიტეტის ქუჩა', ONE_WAY, '41.722,44.735 41.72195,44.736 secondGapSouth'],
  ['უნივერსიტეტის ქუჩა', ONE_WAY, 'secondGapSouth firstGapSouth 41.72195,44.746 kazbegiWest'],
  ['უნივერსიტეტის ქუჩა', ONE_WAY, 'firstGapNorth firstGapSouth'],
  ['უნივერსიტეტის ქუჩა', ONE_WAY, 'secondGapNorth secondGapSouth'],
]

/** Each is a grid to the right of a straight piece of a street, with the names of the streets parallel to it. */
export const RESIDENTIAL_GRIDS: [junctions: string, streetNames: string[]][] = [
  ['vakePark university', ['აბაშიძის ქუჩა', 'ფალიაშვილის ქუჩა', 'ბარნოვის ქუჩა']],
  ['vazha vazhaWest', ['მიცკევიჩის ქუჩა', 'ნუცუბიძის ქუჩა']],
  ['kazbegiWest kazbegi', ['ცინცაძის ქუჩა', 'ბახტრიონის ქუჩა', 'დოლიძის ქუჩა']],
  ['opera parliament', ['ინგოროყვას ქუჩა', 'ჭონქაძის ქუჩა']],
  ['rustaveli opera', ['გრიბოედოვის ქუჩა']],
  ['philharmonia rustaveli', ['კიკოძის ქუჩა', 'თარხნიშვილის ქუჩა']],
  ['marjanishvili tamarAvenue', ['წინამძღვრიშვილის ქუჩა', 'ჩუბინაშვილის ქუჩა', 'ნინოშვილის ქუჩა']],
  ['saarbrucken marjanishvili', ['მაზნიაშვილის ქუჩა', 'ჩიტაიას ქუჩა']],
]
