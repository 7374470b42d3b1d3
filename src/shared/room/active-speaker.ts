export type AudioLevel = { participantId: string; level: number };

// Levels are linear from 0 to 1.
const MIN_SPEECH_LEVEL = 0.02;
// Keeps the highlight from alternating between two people who speak at a similar level.
const CURRENT_SPEAKER_WEIGHT = 1.5;

export function selectActiveSpeaker(levels: AudioLevel[], currentId: string | null): string | null {
  const getScore = ({ participantId, level }: AudioLevel): number =>
    participantId === currentId ? level * CURRENT_SPEAKER_WEIGHT : level;
  const speakers = levels.filter(({ level }) => level >= MIN_SPEECH_LEVEL);
  return speakers.sort((first, second) => getScore(second) - getScore(first))[0]?.participantId ?? null;
}
