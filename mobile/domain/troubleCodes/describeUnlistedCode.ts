import { getCodeSystem, isManufacturerCode } from './codeFormat'
import type { TroubleCode } from './troubleCode'

const TEXTS = {
  manufacturer: {
    title: { en: 'Manufacturer’s own code', ka: 'მწარმოებლის საკუთარი კოდი', ru: 'Собственный код производителя' },
    explanation: {
      en: 'Each make gives this code a different meaning. A workshop with a scanner for your make can tell what it is and how urgent.',
      ka: 'ამ კოდს ყველა მარკაზე სხვადასხვა მნიშვნელობა აქვს. რას ნიშნავს და რამდენად სასწრაფოა, გეტყვიან სერვისში, სადაც თქვენი მარკის სკანერი აქვთ.',
      ru: 'У каждой марки этот код означает своё. Что это и насколько срочно, скажут в сервисе со сканером для вашей марки.',
    },
  },
  unknown: {
    title: { en: 'Code not in the catalogue', ka: 'კოდი კატალოგში არ არის', ru: 'Кода нет в каталоге' },
    explanation: {
      en: 'Check that the code is copied correctly. If it is, have it read with a scanner for your make.',
      ka: 'შეამოწმეთ, სწორად არის თუ არა კოდი გადმოწერილი. თუ სწორია, წააკითხეთ თქვენი მარკის სკანერით.',
      ru: 'Проверьте, верно ли переписан код. Если верно, его нужно прочитать сканером для вашей марки.',
    },
  },
}

/** The urgency is `medium` because a fault of unknown meaning must not be shown as one that can wait. */
export const describeUnlistedCode = (code: string): TroubleCode => {
  const kind = isManufacturerCode(code) ? 'manufacturer' : 'unknown'
  const { title, explanation } = TEXTS[kind]
  return {
    code,
    system: getCodeSystem(code),
    kind,
    title,
    meaning: title,
    isMeaningConfirmed: false,
    explanation,
    advice: null,
    causes: [],
    mechanic: 'diagnostics',
    urgency: 'medium',
    isMisfire: false,
    stopReason: null,
  }
}
