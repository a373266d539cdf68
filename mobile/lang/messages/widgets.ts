import { defineMessages } from '../defineMessages'

export const widgets = defineMessages({
  en: {
    noVehicle: 'Add your car',
    noVehicleHint: 'See its value and dates here',
    noDeadline: 'No deadlines',
    noDeadlineHint: 'Tap to add a date',
    noValue: 'No value yet',
  },
  ka: {
    noVehicle: 'დაამატეთ მანქანა',
    noVehicleHint: 'ფასი და ვადები აქ გამოჩნდება',
    noDeadline: 'ვადები არ არის',
    noDeadlineHint: 'დაამატეთ თარიღი',
    noValue: 'ფასი უცნობია',
  },
  ru: {
    noVehicle: 'Добавьте машину',
    noVehicleHint: 'Здесь будут цена и сроки',
    noDeadline: 'Сроков нет',
    noDeadlineHint: 'Нажмите, чтобы добавить',
    noValue: 'Оценки пока нет',
  },
})
