import type { Tip } from '@/domain/tips/selectTip'

export const SUMMER_TIPS: Tip[] = [
  {
    en: 'Never leave a child or a pet in a parked car. In the sun, the cabin becomes dangerously hot within minutes.',
    ka: 'ბავშვი ან ცხოველი გაჩერებულ მანქანაში არასოდეს დატოვოთ. მზეზე სალონი რამდენიმე წუთში სახიფათოდ ცხელდება.',
    ru: 'Никогда не оставляйте ребёнка или животное в машине. На солнце салон опасно нагревается за минуты.',
  },
  {
    en: 'Never open the radiator cap on a hot engine. Check the coolant in the morning, while it is cold.',
    ka: 'ცხელ ძრავაზე რადიატორის ხუფი არ გახსნათ. ანტიფრიზი დილით, ცივ ძრავაზე შეამოწმეთ.',
    ru: 'Не открывайте крышку радиатора на горячем моторе. Проверяйте антифриз утром, пока он холодный.',
  },
  {
    en: 'On the way to Batumi, rest every two hours. Heat and a straight motorway make you drowsy.',
    ka: 'ბათუმის გზაზე ყოველ ორ საათში დაისვენეთ. სიცხე და სწორი მაგისტრალი ძილს გგვრით.',
    ru: 'По дороге в Батуми отдыхайте каждые два часа. Жара и прямая трасса усыпляют.',
  },
  {
    en: 'If the engine runs hot on a climb, switch off the air conditioning, turn the heater up and pull over.',
    ka: 'თუ აღმართზე ძრავა ხურდება, კონდიციონერი გამორთეთ, გამათბობელი ჩართეთ და გზიდან გადადით.',
    ru: 'Если на подъёме мотор греется, выключите кондиционер, включите печку и съезжайте на обочину.',
  },
  {
    en: 'The Abano Pass to Tusheti needs four-wheel drive, daylight, dry weather and an experienced driver.',
    ka: 'თუშეთში აბანოს უღელტეხილს სჭირდება მაღალი გამავლობის მანქანა, დღის სინათლე, მშრალი ამინდი და გამოცდილი მძღოლი.',
    ru: 'Для перевала Абано в Тушетию нужны полный привод, светлое время, сухая погода и опытный водитель.',
  },
  {
    en: 'A downpour can flood an underpass in minutes. If you cannot see the road under the water, turn back.',
    ka: 'თავსხმა გზაგამტარის ქვეშ გზას წუთებში ტბორავს. თუ წყალში ასფალტი არ ჩანს, უკან გაბრუნდით.',
    ru: 'Ливень затапливает проезд под мостом за минуты. Если под водой не видно дороги, разворачивайтесь.',
  },
  {
    en: 'A fully loaded car needs higher tyre pressure. Look up the figure before a holiday, and check the spare.',
    ka: 'სავსე მანქანას საბურავებში მეტი წნევა სჭირდება. დასასვენებლად წასვლამდე ნორმა ნახეთ და სათადარიგოც შეამოწმეთ.',
    ru: 'Гружёной машине нужно большее давление в шинах. Перед отпуском уточните норму и проверьте запаску.',
  },
  {
    en: 'Do not park on dry grass. A hot catalytic converter can set it on fire.',
    ka: 'მანქანა გამხმარ ბალახზე არ გააჩეროთ. ცხელმა კატალიზატორმა შეიძლება ცეცხლი გააჩინოს.',
    ru: 'Не паркуйтесь на сухой траве. Горячий катализатор может её поджечь.',
  },
  {
    en: 'Do not leave lighters, aerosols or power banks in a hot car. They can burst or catch fire.',
    ka: 'ცხელ მანქანაში სანთებელა, აეროზოლი და პორტატული დამტენი არ დატოვოთ. შეიძლება გასკდეს ან აალდეს.',
    ru: 'Не оставляйте в горячей машине зажигалки, аэрозоли и пауэрбанки. Они могут лопнуть или загореться.',
  },
  {
    en: 'LPG expands in the heat, so its tank is filled only to 80%. Never ask for more after the cut-off.',
    ka: 'თხევადი გაზი სიცხეში ფართოვდება, ამიტომ ბალონი მხოლოდ 80%-ით ივსება. გათიშვის შემდეგ დამატება არ მოითხოვოთ.',
    ru: 'Пропан в жару расширяется, поэтому баллон заполняют лишь на 80%. Не просите долить после отсечки.',
  },
  {
    en: 'Rinse the car after a stay by the sea. Salt air and bird droppings damage paint quickly in the sun.',
    ka: 'ზღვიდან დაბრუნებისას მანქანა გარეცხეთ. მარილიანი ჰაერი და ფრინველის სკორე მზეზე საღებავს სწრაფად აზიანებს.',
    ru: 'Вымойте машину после моря. Солёный воздух и птичий помёт на солнце быстро портят краску.',
  },
  {
    en: 'Insects and poplar fluff clog the radiator. Rinse it gently: a pressure washer bends its fins.',
    ka: 'მწერები და ალვის ბუსუსი რადიატორს ჭედავს. ფრთხილად გარეცხეთ: მაღალი წნევა ფირფიტებს ღუნავს.',
    ru: 'Насекомые и тополиный пух забивают радиатор. Промывайте его осторожно: сильный напор гнёт соты.',
  },
]
