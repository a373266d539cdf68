const SaveParkingOffer = (): null => null

export default SaveParkingOffer
