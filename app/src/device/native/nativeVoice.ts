import type { VoiceAdapters } from '../voice';

export const nativeVoice: VoiceAdapters = {};
