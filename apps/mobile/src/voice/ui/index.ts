export { MicrophoneButton } from './MicrophoneButton';
export { useVoiceInput } from './useVoiceInput';
export { VoiceStatus } from './VoiceStatus';
