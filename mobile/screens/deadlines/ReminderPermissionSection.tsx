const ReminderPermissionSection = (): null => null

export default ReminderPermissionSection
