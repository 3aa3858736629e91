export const VOICE_FILE = 'voice.m4a';

/** The recorder stops by itself here. */
export const MAX_VOICE_SECONDS = 10 * 60;
