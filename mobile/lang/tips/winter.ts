import type { Tip } from '@/domain/tips/selectTip'

export const WINTER_TIPS: Tip[] = [
  {
    en: 'Tyres lose pressure in the cold. Check them before a drive to Gudauri.',
    ka: 'სიცივეში საბურავებში წნევა ეცემა. გუდაურში წასვლამდე შეამოწმეთ.',
    ru: 'На холоде давление в шинах падает. Проверьте его перед поездкой в Гудаури.',
  },
  {
    en: 'Listed mountain roads require winter tyres from 1 December to 1 March. Fit all four, not two.',
    ka: 'მთის განსაზღვრულ მონაკვეთებზე 1 დეკემბრიდან 1 მარტამდე ზამთრის საბურავები სავალდებულოა. დააყენეთ ოთხივე.',
    ru: 'На ряде горных дорог с 1 декабря по 1 марта обязательны зимние шины. Ставьте все четыре.',
  },
  {
    en: 'Bridges and tunnel exits freeze first. Cross them without braking or sharp steering.',
    ka: 'ხიდები და გვირაბის გასასვლელები პირველი იყინება. გაიარეთ დამუხრუჭებისა და მკვეთრი მოხვევის გარეშე.',
    ru: 'Мосты и выезды из тоннелей замерзают первыми. Проезжайте их без торможения и резких движений рулём.',
  },
  {
    en: 'Practise fitting snow chains at home. They go on the driven wheels.',
    ka: 'ჯაჭვების დაყენებაში სახლში ივარჯიშეთ. ისინი წამყვან ბორბლებზე მაგრდება.',
    ru: 'Потренируйтесь надевать цепи дома. Их ставят на ведущие колёса.',
  },
  {
    en: 'Snow often closes the road from Gudauri to Kobi. Check the Roads Department’s notices before you leave.',
    ka: 'თოვლის გამო გუდაური-კობის გზა ხშირად იკეტება. გასვლამდე საავტომობილო გზების დეპარტამენტის განცხადებები ნახეთ.',
    ru: 'Дорогу Гудаури — Коби часто закрывают из-за снега. Перед выездом посмотрите сообщения Департамента дорог.',
  },
  {
    en: 'A slow starter on a cold morning is a battery’s warning. Have it tested before a night in Bakuriani.',
    ka: 'თუ ცივ დილას სტარტერი ნელა ტრიალებს, აკუმულატორი სუსტდება. ბაკურიანში ღამის გათევამდე შეამოწმებინეთ.',
    ru: 'Если холодным утром стартер крутит вяло, аккумулятор слабеет. Проверьте его до ночёвки в Бакуриани.',
  },
  {
    en: 'Never pour hot water on an icy windscreen: it can crack. Use the heater and a scraper.',
    ka: 'გაყინულ საქარე მინას ცხელი წყალი არ დაასხათ: შეიძლება გაიბზაროს. გამოიყენეთ გამათბობელი და საფხეკი.',
    ru: 'Не лейте горячую воду на обледеневшее стекло: оно может треснуть. Пользуйтесь обогревом и скребком.',
  },
  {
    en: 'Take a blanket, water, a shovel and at least half a tank into the mountains. A closed pass can mean hours of waiting.',
    ka: 'მთაში წაიღეთ პლედი, წყალი, ნიჩაბი და სულ მცირე ნახევარი ავზი. ჩაკეტილ უღელტეხილზე ლოდინი საათობით გრძელდება.',
    ru: 'Берите в горы плед, воду, лопату и хотя бы полбака. У закрытого перевала можно простоять часы.',
  },
  {
    en: 'Stuck in snow with the engine running? Keep the exhaust pipe clear, or fumes will enter the cabin.',
    ka: 'თოვლში ჩართული ძრავით გაიჭედეთ? მაყუჩი თოვლისგან გაწმინდეთ, თორემ გამონაბოლქვი სალონში შემოვა.',
    ru: 'Застряли в снегу с работающим мотором? Расчищайте выхлопную трубу, иначе газы пойдут в салон.',
  },
  {
    en: 'Summer diesel thickens in frost. Ask for winter diesel before you drive up to a ski resort.',
    ka: 'ზაფხულის დიზელი ყინვაში სქელდება. სამთო კურორტზე ასვლამდე ზამთრის დიზელი ჩაასხით.',
    ru: 'Летняя солярка густеет на морозе. Перед поездкой на горный курорт заправьтесь зимней.',
  },
  {
    en: 'Four-wheel drive helps you move off, not stop. On ice, braking can take ten times the distance.',
    ka: 'ოთხი წამყვანი თვალი დაძვრაში გეხმარებათ და არა გაჩერებაში. ყინულზე სამუხრუჭე მანძილი ათჯერაც იზრდება.',
    ru: 'Полный привод помогает тронуться, а не остановиться. На льду тормозной путь бывает в десять раз длиннее.',
  },
  {
    en: 'Clear the snow from the roof too. When you brake, it slides over the windscreen.',
    ka: 'თოვლი სახურავიდანაც გადმოყარეთ. დამუხრუჭებისას ის საქარე მინაზე ჩამოცურდება.',
    ru: 'Счищайте снег и с крыши. При торможении он съезжает на лобовое стекло.',
  },
]
