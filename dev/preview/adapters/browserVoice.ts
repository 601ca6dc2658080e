import type { VoiceAdapters } from '@primed/app/src/device/voice';

export const browserVoice: VoiceAdapters = {};
