/** Friday morning in Tbilisi, before the hour of reminders. Routes depend on it too, through the typical traffic. */
export const NOW = '2027-01-08T09:12:00+04:00'
