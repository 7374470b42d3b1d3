export { VoiceNoteButton } from './VoiceNoteButton';
