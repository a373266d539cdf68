import { defineMessages } from '../defineMessages'

export const legal = defineMessages({
  en: {
    privacy: 'Privacy',
    terms: 'Terms',
    credits: 'Data credits',
    accountTitle: 'No account',
    accountText:
      'The app never asks for your name, phone number or email. It identifies itself to our server with a random number made on this phone. There are no ads and no analytics.',
    onDeviceTitle: 'What stays on your phone',
    onDeviceText:
      'Your garage, deadlines, scans, position, routes and parking spot never reach our server. Your phone’s own backup can include them. Document photos are never uploaded or backed up.',
    sentTitle: 'What leaves your phone',
    sentText:
      'A valuation sends the car’s make, model, year, engine and fuel. The market and the wallet send your filters and budget, and auction history sends the VIN. For a QR card, our server keeps its code and each notice until you delete the vehicle. A short map link that you share is opened at its own map service to find the place.',
    paymentsTitle: 'Payments',
    paymentsText: 'The App Store or Google Play handles payment. We never see your card.',
    renewalTitle: 'Subscription',
    renewalText:
      'Your store account is charged when you confirm, or when a free trial ends. The subscription renews for the same period unless you cancel it in the store at least 24 hours before the period ends.',
    expiryTitle: 'When it ends',
    expiryText: 'Nothing is deleted. Everything that you saved stays readable, and your main vehicle stays free.',
    estimatesTitle: 'Estimates',
    estimatesText:
      'A value is the median of asking prices, not an offer or an appraisal. Customs and import costs are estimates: the Revenue Service sets the final amount.',
    safetyTitle: 'On the road',
    safetyText:
      'Map and camera data may be incomplete, and road signs take precedence. The scanner reads the engine and emissions only, and a mechanic has the final word.',
    vehicleDataTitle: 'Vehicle data',
    vehicleDataText:
      'US-market VINs: the vPIC database of the US National Highway Traffic Safety Administration. Other type codes were checked against the register of the NZ Transport Agency (CC BY 4.0).',
    mapDataTitle: 'Map',
    mapDataText: '© OpenStreetMap contributors (ODbL). Elevation: NASA SRTM.',
    troubleCodeDataTitle: 'Trouble codes',
    troubleCodeDataText:
      'Code meanings follow OBDex (CC0) and the DTC Database by Waleed Judah (MIT). The explanations and translations were written by an AI model.',
    priceDataTitle: 'Prices and customs',
    priceDataText:
      'The used-car price index comes from the National Statistics Office of Georgia (Geostat). Customs rates follow the Revenue Service’s calculator, and auction fees follow Copart’s schedule.',
    designTitle: 'Font and icons',
    designText: 'FiraGO (SIL Open Font License). Material Design Icons (Apache License 2.0).',
  },
  ka: {
    privacy: 'პირადი მონაცემები',
    terms: 'პირობები',
    credits: 'მონაცემთა წყაროები',
    accountTitle: 'ანგარიშის გარეშე',
    accountText:
      'აპი არ გთხოვთ სახელს, ტელეფონის ნომერს ან ელფოსტას. სერვერი მას ამ ტელეფონზე შექმნილი შემთხვევითი კოდით ცნობს. აპში არც რეკლამაა და არც ანალიტიკა.',
    onDeviceTitle: 'რა რჩება ტელეფონში',
    onDeviceText:
      'გარაჟი, ვადები, სკანირებები, მდებარეობა, მარშრუტები და პარკირების ადგილი ჩვენს სერვერზე არ იგზავნება. ისინი შეიძლება ტელეფონის სარეზერვო ასლში მოხვდეს. საბუთების ფოტოები არსად იგზავნება და არც სარეზერვო ასლში ხვდება.',
    sentTitle: 'რა იგზავნება ტელეფონიდან',
    sentText:
      'შეფასებისას იგზავნება მანქანის მარკა, მოდელი, წელი, ძრავა და საწვავი. ბაზარი და საფულე აგზავნის ფილტრებსა და ბიუჯეტს, აუქციონის ისტორია კი VIN-ს. QR ბარათის კოდსა და შეტყობინებებს სერვერი ინახავს, სანამ მანქანას არ წაშლით. გაზიარებული მოკლე ბმული ადგილის დასადგენად რუკის იმავე სერვისზე იხსნება.',
    paymentsTitle: 'გადახდები',
    paymentsText: 'გადახდას App Store ან Google Play ამუშავებს. თქვენი ბარათის მონაცემებს ჩვენ ვერ ვხედავთ.',
    renewalTitle: 'გამოწერა',
    renewalText:
      'თანხა მაღაზიის ანგარიშიდან ჩამოიჭრება დადასტურებისას ან უფასო პერიოდის დასრულებისას. გამოწერა იმავე ვადით განახლდება, თუ მას ვადის ამოწურვამდე სულ მცირე 24 საათით ადრე მაღაზიაში არ გააუქმებთ.',
    expiryTitle: 'დასრულების შემდეგ',
    expiryText: 'არაფერი იშლება. ყველაფერი, რაც შეინახეთ, კვლავ ჩანს, მთავარი მანქანა კი გამოწერას არ საჭიროებს.',
    estimatesTitle: 'შეფასებები',
    estimatesText:
      'ფასი განცხადებების მედიანაა და არა შეთავაზება ან ექსპერტის დასკვნა. განბაჟებისა და ჩამოყვანის ხარჯები სავარაუდოა: საბოლოო თანხას შემოსავლების სამსახური ადგენს.',
    safetyTitle: 'გზაზე',
    safetyText:
      'რუკისა და კამერების მონაცემები შეიძლება არასრული იყოს, უპირატესობა საგზაო ნიშნებს ენიჭება. სკანერი მხოლოდ ძრავასა და გამონაბოლქვს ამოწმებს, საბოლოო სიტყვა ხელოსანს ეკუთვნის.',
    vehicleDataTitle: 'მანქანების მონაცემები',
    vehicleDataText:
      'აშშ-ის ბაზრის VIN-ები: NHTSA-ს vPIC ბაზა. სხვა კოდები შემოწმებულია NZ Transport Agency-ის რეესტრით (CC BY 4.0).',
    mapDataTitle: 'რუკა',
    mapDataText: '© OpenStreetMap-ის მონაწილეები (ODbL). სიმაღლეები: NASA SRTM.',
    troubleCodeDataTitle: 'შეცდომის კოდები',
    troubleCodeDataText:
      'კოდების მნიშვნელობები ეყრდნობა OBDex-ს (CC0) და Waleed Judah-ის DTC Database-ს (MIT). განმარტებები და თარგმანები ხელოვნური ინტელექტის მოდელმა დაწერა.',
    priceDataTitle: 'ფასები და განბაჟება',
    priceDataText:
      'მეორადი მანქანების ფასების ინდექსის წყაროა საქსტატი. განბაჟების განაკვეთები შემოსავლების სამსახურის კალკულატორს ეყრდნობა, აუქციონის მოსაკრებლები კი Copart-ის ტარიფებს.',
    designTitle: 'შრიფტი და ხატულები',
    designText: 'FiraGO (SIL Open Font License). Material Design Icons (Apache License 2.0).',
  },
  ru: {
    privacy: 'Конфиденциальность',
    terms: 'Условия',
    credits: 'Источники данных',
    accountTitle: 'Без аккаунта',
    accountText:
      'Приложение не спрашивает имя, номер телефона или почту. Серверу оно сообщает случайный идентификатор, созданный на этом телефоне. Рекламы и аналитики нет.',
    onDeviceTitle: 'Что остаётся на телефоне',
    onDeviceText:
      'Гараж, сроки, проверки сканером, геопозиция, маршруты и место парковки не попадают на наш сервер. Они могут войти в резервную копию телефона. Фото документов никуда не отправляются и в резервную копию не входят.',
    sentTitle: 'Что отправляется с телефона',
    sentText:
      'Для оценки отправляются марка, модель, год, двигатель и топливо. Рынок и кошелёк отправляют фильтры и бюджет, история аукционов — VIN. Код QR-карточки и сообщения сервер хранит, пока вы не удалите машину. Короткая ссылка на карту открывается на её же сервисе, чтобы узнать место.',
    paymentsTitle: 'Платежи',
    paymentsText: 'Оплату проводит App Store или Google Play. Данные вашей карты нам недоступны.',
    renewalTitle: 'Подписка',
    renewalText:
      'Оплата списывается с аккаунта магазина при подтверждении или по окончании пробного периода. Подписка продлевается на тот же срок, если не отменить её в магазине хотя бы за 24 часа до окончания.',
    expiryTitle: 'После окончания',
    expiryText: 'Ничего не удаляется. Всё сохранённое можно просматривать, а основная машина доступна без подписки.',
    estimatesTitle: 'Оценки',
    estimatesText:
      'Оценка — это медиана цен в объявлениях, а не предложение о покупке и не экспертиза. Растаможка и стоимость ввоза ориентировочны: итоговую сумму определяет Служба доходов.',
    safetyTitle: 'В дороге',
    safetyText:
      'Данные карты и камер могут быть неполными, дорожные знаки важнее. Сканер проверяет только двигатель и выхлоп, последнее слово за мастером.',
    vehicleDataTitle: 'Данные о машинах',
    vehicleDataText:
      'VIN рынка США: база vPIC агентства NHTSA. Остальные коды сверены с реестром NZ Transport Agency (CC BY 4.0).',
    mapDataTitle: 'Карта',
    mapDataText: '© участники OpenStreetMap (ODbL). Высоты: NASA SRTM.',
    troubleCodeDataTitle: 'Коды ошибок',
    troubleCodeDataText:
      'Значения кодов даны по OBDex (CC0) и DTC Database автора Waleed Judah (MIT). Пояснения и переводы написаны моделью ИИ.',
    priceDataTitle: 'Цены и растаможка',
    priceDataText:
      'Индекс цен на подержанные машины публикует Национальная служба статистики Грузии (Geostat). Ставки растаможки даны по калькулятору Службы доходов, сборы аукциона — по тарифам Copart.',
    designTitle: 'Шрифт и значки',
    designText: 'FiraGO (SIL Open Font License). Material Design Icons (Apache License 2.0).',
  },
})
