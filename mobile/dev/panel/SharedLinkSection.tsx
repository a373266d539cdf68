const SharedLinkSection = (): null => null

export default SharedLinkSection
