import { defineMessages } from '../defineMessages'

export const deadlines = defineMessages({
  en: {
    tab: 'Calendar',
    inspection: 'Inspection',
    gas_cylinder: 'Gas cylinder',
    insurance: 'Insurance',
    oil: 'Oil change',
    tyres: 'Tyre change',
    typeInDays: { one: '%{type} in %{count}\u00A0day', other: '%{type} in %{count}\u00A0days' },
    typeTomorrow: '%{type} tomorrow',
  },
  ka: {
    tab: 'კალენდარი',
    inspection: 'ტექდათვალიერება',
    gas_cylinder: 'გაზის ბალონი',
    insurance: 'დაზღვევა',
    oil: 'ზეთის შეცვლა',
    tyres: 'საბურავების შეცვლა',
    typeInDays: '%{type} %{count}\u00A0დღეში',
    typeTomorrow: '%{type} ხვალ',
  },
  ru: {
    tab: 'Календарь',
    inspection: 'Техосмотр',
    gas_cylinder: 'Газовый баллон',
    insurance: 'Страховка',
    oil: 'Замена масла',
    tyres: 'Смена шин',
    typeInDays: {
      one: '%{type} через %{count}\u00A0день',
      few: '%{type} через %{count}\u00A0дня',
      many: '%{type} через %{count}\u00A0дней',
      other: '%{type} через %{count}\u00A0дня',
    },
    typeTomorrow: '%{type} завтра',
  },
})
