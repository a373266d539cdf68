import { getCalendars } from 'expo-localization'

/**
 * Returns the instant at which the phone's clock shows the local time of `date`. The two differ after travel,
 * because `Date` in Hermes keeps the time zone that it cached until the process ends.
 */
export const correctTimeZone = (date: Date): Date => {
  const phoneTime = date.toLocaleString('en-US', { timeZone: getCalendars()[0].timeZone ?? undefined, hour12: false })
  const [month, day, year, hour, minute, second] = phoneTime.split(/\D+/).map(Number)
  // With `hour12: false`, en-US writes the hour after midnight as 24.
  const phoneOffsetMs = new Date(year, month - 1, day, hour % 24, minute, second).getTime() - date.getTime()
  return new Date(date.getTime() - phoneOffsetMs)
}
