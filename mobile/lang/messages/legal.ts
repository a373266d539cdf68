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
    onDeviceText: 'Your garage, with its VINs and mileage, is stored only on this phone.',
    sentTitle: 'What leaves your phone',
    sentText:
      'To value a car, the app sends its make, model, year, engine and fuel. A market search sends its filters.',
    paymentsTitle: 'Payments',
    paymentsText: 'The App Store or Google Play handles payment. We never see your card.',
    renewalTitle: 'Subscription',
    renewalText:
      'Your store account is charged when you confirm, or when a free trial ends. The subscription renews for the same period unless you cancel it in the store at least 24 hours before the period ends.',
    expiryTitle: 'When it ends',
    expiryText: 'Nothing is deleted. Everything that you saved stays readable, and your main vehicle stays free.',
    estimatesTitle: 'Estimates',
    estimatesText: 'A value is the median of asking prices, not an offer or an appraisal.',
    vehicleDataTitle: 'Vehicle data',
    vehicleDataText:
      'US-market VINs: the vPIC database of the US National Highway Traffic Safety Administration. Other type codes were checked against the register of the NZ Transport Agency (CC BY 4.0).',
    designTitle: 'Font and icons',
    designText: 'FiraGO (SIL Open Font License). Material Design Icons (Apache License 2.0).',
  },
  ka: {
    privacy: 'კონფიდენციალურობა',
    terms: 'პირობები',
    credits: 'მონაცემთა წყაროები',
    accountTitle: 'ანგარიშის გარეშე',
    accountText:
      'აპი არ გთხოვთ სახელს, ტელეფონის ნომერს ან ელფოსტას. სერვერთან იყენებს ამ ტელეფონზე შექმნილ შემთხვევით ნომერს. აპში არც რეკლამაა და არც ანალიტიკა.',
    onDeviceTitle: 'რა რჩება ტელეფონში',
    onDeviceText: 'თქვენი გარაჟი, VIN-ებითა და გარბენით, მხოლოდ ამ ტელეფონში ინახება.',
    sentTitle: 'რა იგზავნება ტელეფონიდან',
    sentText:
      'შეფასებისთვის იგზავნება მანქანის მარკა, მოდელი, წელი, ძრავა და საწვავი. ბაზარზე ძებნისას იგზავნება ფილტრები.',
    paymentsTitle: 'გადახდები',
    paymentsText: 'გადახდას App Store ან Google Play ამუშავებს. თქვენს ბარათს ჩვენ ვერ ვხედავთ.',
    renewalTitle: 'გამოწერა',
    renewalText:
      'თანხა მაღაზიის ანგარიშიდან ჩამოიჭრება დადასტურებისას ან უფასო პერიოდის დასრულებისას. გამოწერა იმავე ვადით განახლდება, თუ მას ვადის ამოწურვამდე სულ მცირე 24 საათით ადრე მაღაზიაში არ გააუქმებთ.',
    expiryTitle: 'დასრულების შემდეგ',
    expiryText: 'არაფერი იშლება. ყველაფერი, რაც შეინახეთ, კვლავ ჩანს, მთავარი მანქანა კი უფასო რჩება.',
    estimatesTitle: 'შეფასებები',
    estimatesText: 'ფასი განცხადებების მედიანაა და არა შეთავაზება ან ექსპერტის დასკვნა.',
    vehicleDataTitle: 'მანქანების მონაცემები',
    vehicleDataText:
      'აშშ-ის ბაზრის VIN-ები: NHTSA-ს vPIC ბაზა. სხვა კოდები შემოწმებულია NZ Transport Agency-ის რეესტრით (CC BY 4.0).',
    designTitle: 'შრიფტი და ხატულები',
    designText: 'FiraGO (SIL Open Font License). Material Design Icons (Apache License 2.0).',
  },
  ru: {
    privacy: 'Конфиденциальность',
    terms: 'Условия',
    credits: 'Источники данных',
    accountTitle: 'Без аккаунта',
    accountText:
      'Приложение не спрашивает имя, номер телефона или почту. Серверу оно сообщает случайный номер, созданный на этом телефоне. Рекламы и аналитики нет.',
    onDeviceTitle: 'Что остаётся на телефоне',
    onDeviceText: 'Ваш гараж с номерами VIN и пробегом хранится только на этом телефоне.',
    sentTitle: 'Что покидает телефон',
    sentText:
      'Для оценки отправляются марка, модель, год, двигатель и топливо. При поиске на рынке отправляются фильтры.',
    paymentsTitle: 'Платежи',
    paymentsText: 'Оплату проводит App Store или Google Play. Мы не видим вашу карту.',
    renewalTitle: 'Подписка',
    renewalText:
      'Оплата списывается с аккаунта магазина при подтверждении или по окончании пробного периода. Подписка продлевается на тот же срок, если не отменить её в магазине хотя бы за 24 часа до окончания.',
    expiryTitle: 'После окончания',
    expiryText: 'Ничего не удаляется. Всё сохранённое можно просматривать, а основная машина остаётся бесплатной.',
    estimatesTitle: 'Оценки',
    estimatesText: 'Оценка — это медиана цен в объявлениях, а не предложение о покупке и не экспертиза.',
    vehicleDataTitle: 'Данные о машинах',
    vehicleDataText:
      'VIN рынка США: база vPIC агентства NHTSA. Остальные коды сверены с реестром NZ Transport Agency (CC BY 4.0).',
    designTitle: 'Шрифт и значки',
    designText: 'FiraGO (SIL Open Font License). Material Design Icons (Apache License 2.0).',
  },
})
