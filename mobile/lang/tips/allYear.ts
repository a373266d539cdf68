import type { Tip } from '@/domain/tips/selectTip'

export const ALL_YEAR_TIPS: Tip[] = [
  {
    en: 'Check tyre pressure once a month, while the tyres are cold. The right figure is on the driver’s door pillar.',
    ka: 'საბურავების წნევა თვეში ერთხელ, ცივ მდგომარეობაში შეამოწმეთ. სწორი მაჩვენებელი მძღოლის კარის დგარზე წერია.',
    ru: 'Раз в месяц проверяйте давление в холодных шинах. Норма указана на стойке водительской двери.',
  },
  {
    en: 'A flashing check-engine light usually means a misfire that can ruin the catalytic converter. Ease off and stop safely.',
    ka: 'მოციმციმე „ჩეკი“ ხშირად ანთების გამოტოვებას ნიშნავს, რაც კატალიზატორს აზიანებს. შეანელეთ და უსაფრთხოდ გაჩერდით.',
    ru: 'Мигающий «чек» обычно означает пропуски зажигания, которые губят катализатор. Сбавьте ход и остановитесь в безопасном месте.',
  },
  {
    en: 'Unless signs say otherwise, the limit is 60\u00A0km/h in settlements, 90 outside them and 110 on motorways.',
    ka: 'თუ ნიშანი სხვას არ მიუთითებს, ზღვარი დასახლებაში 60\u00A0კმ/სთ-ია, მის გარეთ 90, ავტომაგისტრალზე კი 110.',
    ru: 'Если знаки не говорят иного, в населённом пункте можно ехать 60\u00A0км/ч, вне его 90, по автомагистрали 110.',
  },
  {
    en: 'A car from the US shows miles. 100,000 miles is 161,000\u00A0km, so check which unit a listing means.',
    ka: 'ამერიკიდან ჩამოყვანილი მანქანა მილებს აჩვენებს. 100\u00A0000 მილი 161\u00A0000\u00A0კმ-ია, ამიტომ დააზუსტეთ, განცხადებაში რომელია.',
    ru: 'Машина из США показывает мили. 100\u00A0000 миль — это 161\u00A0000\u00A0км, поэтому уточняйте, что указано в объявлении.',
  },
  {
    en: 'Before the inspection, check every lamp, the wipers and the tyre tread. A dead bulb is cheaper than a second visit.',
    ka: 'ტექდათვალიერებამდე შეამოწმეთ ყველა ნათურა, მინის მწმენდები და პროტექტორი. ნათურის შეცვლა მეორედ მისვლას ჯობია.',
    ru: 'Перед техосмотром проверьте все лампы, дворники и протектор. Заменить лампочку проще, чем приезжать второй раз.',
  },
  {
    en: 'On a long descent, such as from the Jvari Pass, brake with a low gear. Overheated brakes stop working.',
    ka: 'გრძელ დაღმართზე, მაგალითად ჯვრის უღელტეხილიდან, დაბალი გადაცემით დაამუხრუჭეთ. გადახურებული მუხრუჭი აღარ იჭერს.',
    ru: 'На долгом спуске, например с Крестового перевала, тормозите пониженной передачей. Перегретые тормоза отказывают.',
  },
  {
    en: 'If the red oil-can light comes on, stop and switch the engine off. Minutes without oil pressure can destroy it.',
    ka: 'თუ ზეთის წითელი ნათურა აინთო, გაჩერდით და ძრავა ჩააქრეთ. ზეთის წნევის გარეშე ის რამდენიმე წუთში ზიანდება.',
    ru: 'Загорелась красная маслёнка — остановитесь и заглушите двигатель. Без давления масла он разрушается за минуты.',
  },
  {
    en: 'On an average-speed section, braking at the camera changes nothing. Keep to the limit all the way.',
    ka: 'საშუალო სიჩქარის კონტროლის მონაკვეთზე კამერასთან შენელება ვერ გიშველით. ზღვარი მთელ გზაზე დაიცავით.',
    ru: 'На участке контроля средней скорости тормозить у камеры бесполезно. Соблюдайте ограничение на всём участке.',
  },
  {
    en: 'Keep a hybrid’s battery vent, beside the rear seat, clean and uncovered. Heat shortens the battery’s life.',
    ka: 'ჰიბრიდის ბატარეის ჰაერმიმღები, უკანა სავარძელთან, სუფთა და ღია უნდა იყოს. სიცხე ბატარეის რესურსს ამცირებს.',
    ru: 'Решётка охлаждения батареи гибрида у заднего сиденья должна быть чистой и открытой. Перегрев сокращает срок службы батареи.',
  },
  {
    en: 'Before buying a car, compare the VIN on the body, on the door label and in the registration card.',
    ka: 'მანქანის ყიდვამდე შეადარეთ VIN ძარაზე, კარის ეტიკეტზე და ტექპასპორტში.',
    ru: 'Перед покупкой сверьте VIN на кузове, на наклейке в дверном проёме и в техпаспорте.',
  },
  {
    en: 'Stay three seconds behind the car ahead, and twice that in rain.',
    ka: 'წინ მიმავალ მანქანასთან სამწამიანი დისტანცია დაიცავით, წვიმაში კი ორჯერ მეტი.',
    ru: 'Держите дистанцию в три секунды до машины впереди, а в дождь — вдвое больше.',
  },
  {
    en: 'Hours in Tbilisi traffic age the oil without adding kilometres. Follow the manual’s severe-use interval.',
    ka: 'თბილისის საცობებში ზეთი გარბენის გარეშეც ძველდება. შეცვალეთ ისე ხშირად, როგორც ინსტრუქცია მძიმე პირობებისთვის გირჩევთ.',
    ru: 'В тбилисских пробках масло стареет и без пробега. Меняйте его по интервалу для тяжёлых условий из руководства.',
  },
  {
    en: 'Cows and pigs wander onto roads in the regions. Slow down in villages, above all at dusk.',
    ka: 'რეგიონებში გზაზე ხშირად ძროხები და ღორები გამოდიან. სოფლებში შეანელეთ, განსაკუთრებით შებინდებისას.',
    ru: 'В регионах на дорогу выходят коровы и свиньи. Снижайте скорость в сёлах, особенно в сумерках.',
  },
  {
    en: 'If you smell gas in the car, stop, switch off, close the cylinder valve and open the doors. Do not smoke.',
    ka: 'თუ სალონში გაზის სუნია, გაჩერდით, ძრავა ჩააქრეთ, ბალონის ონკანი დაკეტეთ და კარები გააღეთ. არ მოწიოთ.',
    ru: 'Если в машине пахнет газом, остановитесь, заглушите мотор, закройте вентиль баллона и откройте двери. Не курите.',
  },
  {
    en: 'The last four digits of a tyre’s DOT code give its week and year: 2324 is week 23 of 2024. Check them on used tyres.',
    ka: 'საბურავზე DOT კოდის ბოლო ოთხი ციფრი კვირა და წელია: 2324 ნიშნავს 2024 წლის 23-ე კვირას. მეორადზე აუცილებლად ნახეთ.',
    ru: 'Последние четыре цифры кода DOT на шине — неделя и год: 2324 значит 23-я неделя 2024 года. Проверяйте их на шинах б/у.',
  },
  {
    en: 'Never put a rear-facing child seat in front of an active airbag. The back seat is the safest place.',
    ka: 'უკან მიმართული საბავშვო სავარძელი არასოდეს დადგათ ჩართული აირბაგის წინ. ყველაზე უსაფრთხო უკანა სავარძელია.',
    ru: 'Не ставьте детское кресло против хода перед включённой подушкой безопасности. Безопаснее всего заднее сиденье.',
  },
  {
    en: 'Clearing a trouble code does not repair the fault. Write the code down first: your mechanic will need it.',
    ka: 'შეცდომის კოდის წაშლა გაუმართაობას არ ასწორებს. ჯერ კოდი ჩაიწერეთ: ხელოსანს დასჭირდება.',
    ru: 'Сброс кода ошибки не устраняет неисправность. Сначала запишите код: он понадобится мастеру.',
  },
  {
    en: 'Fill up and download the map before a mountain trip. Fuel stations and phone signal are scarce there.',
    ka: 'მთაში წასვლამდე ავზი გაავსეთ და რუკა ჩამოტვირთეთ. იქ გასამართი სადგურიც იშვიათია და კავშირიც.',
    ru: 'Перед поездкой в горы заправьтесь и скачайте карту. Заправки и связь там редки.',
  },
  {
    en: 'After a crash, switch on the hazard lights and set out the triangle. 112 reaches the police and an ambulance.',
    ka: 'ავარიის შემდეგ ჩართეთ ავარიული სიგნალი და დადგით სამკუთხედი. პოლიციასა და სასწრაფოს 112-ზე გამოიძახებთ.',
    ru: 'После ДТП включите аварийку и выставьте знак. Полицию и скорую вызывают по номеру 112.',
  },
  {
    en: 'Silt under the carpet and rust on the seat rails give away a flooded car. Look for them on any import.',
    ka: 'ხალიჩის ქვეშ შლამი და სავარძლის რელსებზე ჟანგი დატბორილ მანქანას ამხელს. ჩამოყვანილ მანქანაში აუცილებლად ნახეთ.',
    ru: 'Ил под ковром и ржавчина на салазках сидений выдают «утопленника». Ищите их в любой привозной машине.',
  },
  {
    en: 'On a steep street, set the parking brake and turn the wheels so that the car would roll into the kerb.',
    ka: 'ციცაბო ქუჩაზე ხელის მუხრუჭი ამოწიეთ და ბორბლები ისე მოაბრუნეთ, რომ დაგორებისას ბორდიურს მიებჯინოს.',
    ru: 'На крутой улице затяните ручник и поверните колёса так, чтобы машина, покатившись, упёрлась в бордюр.',
  },
  {
    en: 'Seat belts matter in the back too. In a crash, an unbelted passenger is thrown into those in front.',
    ka: 'ღვედი უკანაც საჭიროა. შეჯახებისას უღვედო მგზავრი წინ მსხდომებს ეჯახება.',
    ru: 'Пристёгиваться нужно и сзади. При ударе непристёгнутый пассажир летит на сидящих впереди.',
  },
  {
    en: 'Before a tunnel, switch on the dipped headlights and take off your sunglasses.',
    ka: 'გვირაბში შესვლამდე ახლო შუქი ჩართეთ და მზის სათვალე მოიხსენით.',
    ru: 'Перед тоннелем включите ближний свет и снимите солнечные очки.',
  },
  {
    en: 'Keep service receipts with the date and mileage. A documented history makes a car easier to sell.',
    ka: 'შეინახეთ სერვისის ქვითრები თარიღითა და გარბენით. დადასტურებული ისტორიით მანქანა უფრო ადვილად იყიდება.',
    ru: 'Храните чеки сервиса с датой и пробегом. Машину с подтверждённой историей легче продать.',
  },
]
