/** Abbreviations, trade names and markings that Georgian and Russian texts keep in Latin letters. */
const LATIN_TERM_PATTERN =
  /\b(ABS|AC|ACC|AdBlue|BCM|Bluetooth|BMS|CAN|DC|EEPROM|EGR|EVAP|GPS|KAM|MAF|MAP|NOx|NVRAM|OFF|ON|PRNDL|RAM|ROM|RUN|SCR|START|TCM|TCS|TPMS|USB|V2X|VIN|VVT|P2[0-9A-F]{3}|[A-Z])\b/g

const SCRIPT_PATTERNS = { en: /^[a-z]+$/i, ka: /^[ა-ჰ]+$/, ru: /^[а-яё]+$/i }

/** Returns the distinct texts that are empty or have letters of another language. */
export const listForeignTexts = (localizedTexts, language) =>
  [...new Set(localizedTexts.map((text) => text[language]))].filter((text: string) => {
    const ownText = language === 'en' ? text : text.replace(LATIN_TERM_PATTERN, '')
    return !SCRIPT_PATTERNS[language].test(ownText.replace(/[^a-zа-яёა-ჰ]/gi, ''))
  })
