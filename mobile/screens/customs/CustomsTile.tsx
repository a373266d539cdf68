const CustomsTile = (): null => null

export default CustomsTile
