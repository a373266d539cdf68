import type { MapCategory } from './categories'

/** Each row lists words that mean the same kind of road, with their abbreviations. */
export const STREET_TYPE_KEYWORDS = {
  streetType: 'street, st, str, ქუჩა, ქ, улица, ул',
  avenue: 'avenue, ave, av, გამზირი, გამზ, პროსპექტი, проспект, просп, пр',
  square: 'square, sq, მოედანი, მოედ, площадь, пл',
  lane: 'lane, ln, შესახვევი, შეს, переулок, пер',
  deadEnd: 'dead end, ჩიხი, тупик, туп',
  alley: 'alley, ხეივანი, аллея',
  highway: 'highway, hwy, road, rd, გზატკეცილი, გზატკ, გზა, шоссе, дорога, трасса',
  embankment: 'embankment, სანაპირო, набережная, наб',
  boulevard: 'boulevard, blvd, ბულვარი, бульвар',
  bridge: 'bridge, ხიდი, мост',
  microdistrict: 'microdistrict, მიკრორაიონი, მიკრო, მკრ, микрорайон, мкр',
  quarter: 'quarter, block, კვარტალი, კვ, квартал',
}

/** What drivers type for each kind of site. */
export const CATEGORY_KEYWORDS: Partial<Record<MapCategory, string>> = {
  fuel: 'fuel, gas, gas station, petrol, petrol station, ბენზინი, საწვავი, ბენზინგასამართი, ბენზინგასამართი სადგური, ავტოგასამართი, გაზგასამართი, заправка, азс, бензин',
  parking: 'parking, car park, პარკინგი, პარკირება, ავტოსადგომი, სადგომი, парковка, стоянка',
  repair:
    'repair, car repair, car service, mechanic, tyres, tires, ავტოსერვისი, პროფილაქტიკა, ხელოსანი, ვულკანიზაცია, საბურავები, автосервис, шиномонтаж, сто',
  inspection:
    'inspection, vehicle inspection, ტექდათვალიერება, ტექინსპექტირება, ტექ დათვალიერება, ტექ ინსპექტირება, техосмотр',
  charging:
    'charger, charging, charging station, ev charger, ev charging, დამტენი, ელექტრო დამტენი, зарядка, зарядная станция',
  carWash: 'car wash, carwash, სამრეცხაო, ავტოსამრეცხაო, мойка, автомойка',
  carParts: 'car parts, auto parts, ავტონაწილები, ნაწილები, запчасти, автозапчасти',
  airport: 'airport, აეროპორტი, аэропорт',
  railwayStation: 'railway station, train station, ვაგზალი, რკინიგზის სადგური, вокзал',
  metroStation: 'metro, metro station, მეტროსადგური',
  busStation: 'bus station, ავტოსადგური, автовокзал, автостанция',
  borderCrossing: 'border, border crossing, customs, საზღვარი, საბაჟო, граница, таможня',
  hospital: 'hospital, clinic, საავადმყოფო, კლინიკა, ჰოსპიტალი, больница',
  pharmacy: 'pharmacy, drugstore, აფთიაქი, аптека',
  police: 'police, პოლიცია',
  bank: 'bank, ბანკი',
  atm: 'atm, ბანკომატი, банкомат',
  restaurant: 'restaurant, რესტორანი, ресторан',
  cafe: 'cafe, coffee, ყავა, кофейня',
  hotel: 'hotel, guest house, guesthouse, hostel, სასტუმრო, гостиница, отель',
  mall: 'mall, shopping centre, shopping center, მოლი, სავაჭრო ცენტრი, молл, торговый центр',
  grocery: 'supermarket, grocery, market, სუპერმარკეტი, მარკეტი, ბაზარი, продукты, рынок',
  education: 'school, university, სკოლა, უნივერსიტეტი, школа, университет',
  worship: 'church, cathedral, monastery, ეკლესია, ტაძარი, საკათედრო, მონასტერი, церковь, храм, собор, монастырь',
  castle: 'castle, fortress, ციხე, ციხესიმაგრე, крепость, замок',
  museum: 'museum, მუზეუმი, музей',
  park: 'park, garden, პარკი, ბაღი, сад',
  mountain: 'mountain, mount, pass, მთა, უღელტეხილი, гора, перевал',
  nature: 'lake, waterfall, cave, canyon, ტბა, ჩანჩქერი, მღვიმე, კანიონი, озеро, водопад, пещера, каньон',
}

/** A street is named with or without its eponym's given name or title, so a street may lack these words. */
export const GIVEN_NAMES =
  'akaki, aleksandre, aleksandra, alexander, davit, david, davida, galaktion, giorgi, grigol, iakob, ilia, ili, irakli, ivane, kakutsa, konstantine, kote, merab, meraba, mikheil, niko, nikoloz, nodar, shota, vakhtang, zakaria, zurab, zviad, king, queen, saint, tsminda'

/** Parts of a postal address or a sentence that any result may lack. */
export const FILLER_WORDS =
  'georgia, საქართველო, грузия, city, town, village, municipality, district, ქალაქი, სოფელი, სოფ, დაბა, რაიონი, მუნიციპალიტეტი, город, село, район, korp, კორპუსი, корпус, дом, building, no, the, of, in, near'
