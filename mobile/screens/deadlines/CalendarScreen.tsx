const CalendarScreen = (): null => null

export default CalendarScreen
