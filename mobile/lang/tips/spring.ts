import type { Tip } from '@/domain/tips/selectTip'

export const SPRING_TIPS: Tip[] = [
  {
    en: 'Wash the underbody and wheel arches after winter. Road salt goes on corroding in warm weather.',
    ka: 'ზამთრის შემდეგ მანქანის ძირი და ფრთების ქვეშ გარეცხეთ. გზის მარილი ლითონს სითბოშიც ჭამს.',
    ru: 'После зимы вымойте днище и колёсные арки. Дорожная соль разъедает металл и в тепле.',
  },
  {
    en: 'Fit summer tyres once it stays above 7\u00A0°C. Winter tyres wear fast and brake worse on warm asphalt.',
    ka: 'ზაფხულის საბურავები დააყენეთ, როცა ტემპერატურა 7\u00A0°C-ს აღარ ჩამოსცდება. თბილ ასფალტზე ზამთრისა მალე ცვდება.',
    ru: 'Ставьте летние шины, когда держится выше 7\u00A0°C. На тёплом асфальте зимние быстро стираются и хуже тормозят.',
  },
  {
    en: 'The thaw loosens rocks. Do not stop under a cliff in a gorge, and expect stones behind a bend.',
    ka: 'თოვლის დნობისას ქვათაცვენა ხშირდება. ხეობაში კლდის ქვეშ არ გაჩერდეთ და მოსახვევში ქვებს ელოდეთ.',
    ru: 'В оттепель учащаются камнепады. Не останавливайтесь под скалой в ущелье и ждите камней за поворотом.',
  },
  {
    en: 'A puddle can hide a pothole. Brake before it, and release the brake as you roll through.',
    ka: 'გუბეში შეიძლება ორმო იმალებოდეს. წინასწარ დაამუხრუჭეთ, გავლისას კი მუხრუჭი აუშვით.',
    ru: 'Под лужей может быть яма. Тормозите до неё, а проезжая, отпустите тормоз.',
  },
  {
    en: 'If the car pulls to one side after winter’s potholes, have the alignment checked before it wears the tyres.',
    ka: 'თუ ზამთრის ორმოების შემდეგ მანქანა გვერდზე იწევს, თვლების გეომეტრია შეამოწმებინეთ, სანამ საბურავებს გაცვეთს.',
    ru: 'Если после зимних ям машину уводит в сторону, проверьте развал-схождение, пока не стёрлись шины.',
  },
  {
    en: 'Change the cabin filter for the pollen season. The windows will mist up less, too.',
    ka: 'ყვავილობის სეზონზე სალონის ფილტრი შეცვალეთ. მინებიც ნაკლებად დაიორთქლება.',
    ru: 'Замените салонный фильтр к сезону цветения. Заодно стёкла будут меньше запотевать.',
  },
  {
    en: 'Test the air conditioning before the heat arrives and the workshops fill up.',
    ka: 'კონდიციონერი სიცხეებამდე შეამოწმეთ, სანამ სერვისებში რიგები დადგება.',
    ru: 'Проверьте кондиционер до жары, пока в сервисах нет очередей.',
  },
  {
    en: 'In spring, flocks move up to the mountain pastures along the roads. Crawl through and do not sound the horn.',
    ka: 'გაზაფხულზე ცხვრის ფარებს მთის საძოვრებზე გზებით მიერეკებიან. ნელა გაიარეთ და არ დაასიგნალოთ.',
    ru: 'Весной отары перегоняют по дорогам на горные пастбища. Проезжайте шагом и не сигнальте.',
  },
  {
    en: 'It can still snow on the passes while Tbilisi is in bloom. Check the forecast before going up on summer tyres.',
    ka: 'როცა თბილისი ყვავის, უღელტეხილზე შეიძლება ისევ თოვდეს. ზაფხულის საბურავებით ასვლამდე პროგნოზი ნახეთ.',
    ru: 'Когда Тбилиси цветёт, на перевалах ещё может идти снег. Перед подъёмом на летних шинах посмотрите прогноз.',
  },
  {
    en: 'Store winter tyres clean, dry and out of the sun. Mark which corner each came from.',
    ka: 'ზამთრის საბურავები შეინახეთ სუფთად, მშრალად და ჩრდილში. მონიშნეთ, რომელი სად ეყენა.',
    ru: 'Храните зимние шины чистыми, сухими и не на солнце. Пометьте, где какая стояла.',
  },
  {
    en: 'Hail is common in Kakheti from late spring. When a storm is forecast, park under a roof.',
    ka: 'გაზაფხულის ბოლოდან კახეთში სეტყვა ხშირია. თუ ჭექა-ქუხილია მოსალოდნელი, მანქანა გადახურულში დააყენეთ.',
    ru: 'С конца весны в Кахетии часто идёт град. Если обещают грозу, ставьте машину под крышу.',
  },
  {
    en: 'Look over the tyres’ sidewalls after winter. A bulge means broken cords, and that tyre must be replaced.',
    ka: 'ზამთრის შემდეგ საბურავების გვერდები დაათვალიერეთ. ამობურცული ადგილი გაწყვეტილ კორდს ნიშნავს: საბურავი შესაცვლელია.',
    ru: 'После зимы осмотрите боковины шин. Грыжа означает порванный корд, такую шину нужно заменить.',
  },
]
