const VoiceSection = (): null => null

export default VoiceSection
