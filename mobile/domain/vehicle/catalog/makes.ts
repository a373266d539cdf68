/** The makes with the most used-car listings in Georgia, in that order. */
// prettier-ignore
export const COMMON_MAKES = [
  'Mercedes-Benz', 'Toyota', 'BMW', 'Ford', 'Opel', 'Nissan', 'Honda', 'Volkswagen', 'Hyundai', 'Chevrolet',
  'Mitsubishi', 'Kia', 'Lexus', 'Subaru', 'Audi', 'Mazda', 'Jeep',
]

/** The other vPIC makes that the picker offers. The rest are coachbuilders, kit cars and prototypes. */
// prettier-ignore
export const OTHER_VPIC_MAKES = [
  'Acura', 'Alfa Romeo', 'Aston Martin', 'Bentley', 'Buick', 'Cadillac', 'Chrysler', 'Daewoo', 'Daihatsu', 'Dodge',
  'Ferrari', 'Fiat', 'Genesis', 'GMC', 'Hummer', 'Infiniti', 'Isuzu', 'Jaguar', 'Lamborghini', 'Land Rover',
  'Lincoln', 'Lotus', 'Lucid', 'Maserati', 'Maybach', 'McLaren', 'Mercury', 'Mini', 'Peugeot', 'Polestar', 'Pontiac',
  'Porsche', 'Ram', 'Rivian', 'Rolls-Royce', 'Saab', 'Saturn', 'Scion', 'Smart', 'Suzuki', 'Tesla', 'Volvo',
]
