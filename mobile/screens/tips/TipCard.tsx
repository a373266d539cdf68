const TipCard = (): null => null

export default TipCard
