import type { AudioPlayer, AudioRecorder, RecordingListeners, TemporaryFile } from '@/shared/services';

const UPDATE_INTERVAL_MS = 100;

/** Returns the function that stops the meter. */
function startLevelMeter(stream: MediaStream, onLevel: RecordingListeners['onLevel']): () => void {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const startTime = performance.now();
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
    onLevel(10 * Math.log10(meanSquare), performance.now() - startTime);
  }, UPDATE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    void context.close();
  };
}

export function createAudioRecorder(): AudioRecorder {
  let stopRecording: AudioRecorder['stop'];
  return {
    async start({ onLevel, onInterruption }) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach(track => track.addEventListener('ended', onInterruption));
      const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
      const file = new Promise<TemporaryFile>(resolve => {
        recorder.ondataavailable = ({ data }) =>
          resolve({ uri: URL.createObjectURL(data), name: 'voice-note.webm', mime: 'audio/webm' });
      });
      recorder.start();
      const stopLevelMeter = startLevelMeter(stream, onLevel);
      stopRecording = () => {
        stopLevelMeter();
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        return file;
      };
    },
    stop: () => stopRecording(),
  };
}

export function createAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  return {
    async play(uri, { positionMs, speed, onProgress, onEnd }) {
      audio.src = uri;
      audio.currentTime = positionMs / 1000;
      audio.playbackRate = speed;
      audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
      audio.onended = onEnd;
      await audio.play();
    },
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async setSpeed(speed) {
      audio.playbackRate = speed;
    },
    async stop() {
      audio.ontimeupdate = audio.onended = null;
      audio.pause();
    },
  };
}
