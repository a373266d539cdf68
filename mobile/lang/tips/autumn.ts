import type { Tip } from '@/domain/tips/selectTip'

export const AUTUMN_TIPS: Tip[] = [
  {
    en: 'The first rain after a dry spell lifts oil from the asphalt. The road is most slippery in its first minutes.',
    ka: 'გვალვის შემდეგ პირველი წვიმა ასფალტზე ზეთის ფენას ქმნის. გზა პირველ წუთებშია ყველაზე მოლიპული.',
    ru: 'Первый дождь после засухи поднимает с асфальта масло. В первые минуты дорога самая скользкая.',
  },
  {
    en: 'During the grape harvest, slow lorries and tractors fill Kakheti’s roads. Overtake only with a clear view.',
    ka: 'რთველის დროს კახეთის გზებზე ბევრი ნელი სატვირთო და ტრაქტორია. გაასწარით მხოლოდ კარგი ხილვადობისას.',
    ru: 'Во время ртвели на дорогах Кахетии много медленных грузовиков и тракторов. Обгоняйте только при хорошем обзоре.',
  },
  {
    en: 'Wipers that streak have hardened in the summer sun. Replace them before the long rains.',
    ka: 'თუ მინის მწმენდი ზოლებს ტოვებს, რეზინი მზეზე გაუხეშდა. გადაბმულ წვიმებამდე შეცვალეთ.',
    ru: 'Если дворники оставляют полосы, резина задубела на летнем солнце. Замените их до затяжных дождей.',
  },
  {
    en: 'In fog, use dipped headlights. The main beam reflects back and blinds you.',
    ka: 'ნისლში ახლო შუქით იარეთ. შორი შუქი ირეკლება და თავადვე გაბრმავებთ.',
    ru: 'В тумане включайте ближний свет. Дальний отражается и слепит вас самих.',
  },
  {
    en: 'Summer heat weakens a battery, and the first frost shows it. Have it tested in autumn.',
    ka: 'ზაფხულის სიცხე აკუმულატორს ასუსტებს, რაც პირველივე ყინვაში ჩანს. შემოდგომაზე შეამოწმებინეთ.',
    ru: 'Летняя жара ослабляет аккумулятор, а первый мороз это выявляет. Проверьте его осенью.',
  },
  {
    en: 'Wet leaves can be as slippery as ice. Brake before a bend, not in it.',
    ka: 'სველი ფოთლები ყინულივით სრიალებს. მოსახვევამდე დაამუხრუჭეთ და არა მოსახვევში.',
    ru: 'Мокрые листья бывают скользкими как лёд. Тормозите до поворота, а не в нём.',
  },
  {
    en: 'Buy winter tyres before the first snow brings queues. They need at least 4\u00A0mm of tread to grip.',
    ka: 'ზამთრის საბურავები პირველ თოვლამდე და რიგებამდე შეიძინეთ. კარგ მოჭიდებას სულ მცირე 4\u00A0მმ პროტექტორი სჭირდება.',
    ru: 'Купите зимние шины до первого снега и очередей. Для сцепления нужен протектор не меньше 4\u00A0мм.',
  },
  {
    en: 'Importing a car? For customs it turns a year older on 1 January, so allow for shipping delays.',
    ka: 'მანქანა ჩამოგყავთ? საბაჟოსთვის ის 1 იანვარს ერთი წლით ძველდება, ამიტომ ტრანსპორტირების დაგვიანება გაითვალისწინეთ.',
    ru: 'Везёте машину из-за границы? Для таможни 1 января она станет на год старше, поэтому учтите задержки доставки.',
  },
  {
    en: 'Replace the water in the washer tank with winter fluid, and spray until it reaches the jets.',
    ka: 'მინის სარეცხის ავზში წყალი ზამთრის სითხით შეცვალეთ და ასხურეთ, სანამ მილებსაც არ გაივლის.',
    ru: 'Замените воду в бачке омывателя незамерзайкой и побрызгайте, чтобы она дошла до форсунок.',
  },
  {
    en: 'If the steering goes light in standing water, ease off the accelerator and hold the wheel straight.',
    ka: 'თუ დაგუბებულ წყალში საჭე მოულოდნელად შემსუბუქდა, გაზს აუშვით და საჭე სწორად გეჭიროთ.',
    ru: 'Если в луже руль стал лёгким, плавно отпустите газ и держите руль прямо.',
  },
  {
    en: 'If you topped up the coolant with water in summer, have its freezing point measured before the frost.',
    ka: 'თუ ზაფხულში ანტიფრიზს წყალს ამატებდით, ყინვებამდე მისი გაყინვის ტემპერატურა გააზომინეთ.',
    ru: 'Если летом вы доливали в антифриз воду, до морозов проверьте температуру его замерзания.',
  },
  {
    en: 'It gets dark earlier now. Clean the headlights, and slow down at crossings: dark coats are hard to see.',
    ka: 'ახლა ადრე ბნელდება. ფარები გაწმინდეთ და გადასასვლელთან შეანელეთ: მუქ ტანსაცმელში ქვეითი ძნელად ჩანს.',
    ru: 'Темнеет всё раньше. Протрите фары и сбавляйте ход у переходов: людей в тёмной одежде плохо видно.',
  },
]
