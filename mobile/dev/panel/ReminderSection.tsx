const ReminderSection = (): null => null

export default ReminderSection
