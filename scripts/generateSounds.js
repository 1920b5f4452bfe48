// Synthesises the sound effects in assets/sounds as 16-bit mono WAV files.
// Usage: node scripts/generateSounds.js
// Times and durations are in seconds; frequencies are in hertz.

const { Buffer } = require('node:buffer');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'sounds');
const SAMPLE_RATE = 22050;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;
const WAV_HEADER_SIZE = 44;
const PEAK_DBFS = -10;
const ATTACK_DURATION = 0.005;
const RELEASE_DURATION = 0.04;
const DECAY_EXPONENT = 5;
const GLIDE_DURATION = 0.09;

const C4 = 261.63;
const F4 = 349.23;
const G4 = 392;
const C5 = 523.25;
const D5 = 587.33;
const E5 = 659.26;
const F5 = 698.46;
const G5 = 783.99;
const A5 = 880;
const B5 = 987.77;
const C6 = 1046.5;
const E6 = 1318.51;
const G6 = 1567.98;
const C7 = 2093;

// A timbre lists sine partials. `ratio` multiplies the note's frequency and
// `damping` multiplies its decay rate.
const SOFT_SINE = [
  { ratio: 1, gain: 1, damping: 1 },
  { ratio: 2, gain: 0.08, damping: 2 },
];
const MARIMBA = [
  { ratio: 1, gain: 1, damping: 1 },
  { ratio: 2, gain: 0.08, damping: 2 },
  { ratio: 4, gain: 0.2, damping: 5 },
];
const BELL = [
  { ratio: 1, gain: 0.4, damping: 1 },
  { ratio: 2, gain: 0.1, damping: 1.5 },
  { ratio: 3, gain: 0.03, damping: 3 },
];

// A note with `endFrequency` glides to it over GLIDE_DURATION.
const NOTES_BY_SOUND = {
  increment: [
    {
      timbre: SOFT_SINE,
      frequency: C5,
      endFrequency: E6,
      start: 0,
      duration: 0.18,
    },
  ],
  complete: [
    { timbre: MARIMBA, frequency: G5, start: 0, duration: 0.35 },
    { timbre: MARIMBA, frequency: C6, start: 0.11, duration: 0.45 },
  ],
  undo: [
    {
      timbre: SOFT_SINE,
      frequency: D5,
      endFrequency: G4,
      start: 0,
      duration: 0.3,
    },
  ],
  bloom: [
    { timbre: MARIMBA, frequency: C5, start: 0, duration: 0.5 },
    { timbre: MARIMBA, frequency: E5, start: 0.09, duration: 0.5 },
    { timbre: MARIMBA, frequency: G5, start: 0.18, duration: 0.5 },
    { timbre: MARIMBA, frequency: C6, start: 0.27, duration: 0.6 },
    { timbre: BELL, frequency: E6, start: 0.36, duration: 0.64 },
  ],
  milestone: [
    { timbre: MARIMBA, frequency: G4, start: 0, duration: 0.3 },
    { timbre: MARIMBA, frequency: C5, start: 0.1, duration: 0.3 },
    { timbre: MARIMBA, frequency: E5, start: 0.2, duration: 0.3 },
    { timbre: MARIMBA, frequency: G5, start: 0.3, duration: 0.45 },
    { timbre: MARIMBA, frequency: E5, start: 0.5, duration: 0.3 },
    { timbre: MARIMBA, frequency: G5, start: 0.6, duration: 0.8 },
    { timbre: BELL, frequency: C5, start: 0.6, duration: 0.8 },
    { timbre: BELL, frequency: C6, start: 0.6, duration: 0.8 },
  ],
  graduation: [
    { timbre: BELL, frequency: C4, start: 0, duration: 0.7 },
    { timbre: MARIMBA, frequency: C5, start: 0, duration: 0.4 },
    { timbre: MARIMBA, frequency: E5, start: 0.11, duration: 0.4 },
    { timbre: MARIMBA, frequency: G5, start: 0.22, duration: 0.4 },
    { timbre: BELL, frequency: F4, start: 0.33, duration: 0.6 },
    { timbre: MARIMBA, frequency: A5, start: 0.33, duration: 0.5 },
    { timbre: MARIMBA, frequency: F5, start: 0.55, duration: 0.3 },
    { timbre: BELL, frequency: G4, start: 0.66, duration: 0.6 },
    { timbre: MARIMBA, frequency: G5, start: 0.66, duration: 0.5 },
    { timbre: MARIMBA, frequency: B5, start: 0.88, duration: 0.25 },
    { timbre: MARIMBA, frequency: C6, start: 0.99, duration: 1 },
    { timbre: BELL, frequency: C5, start: 0.99, duration: 1 },
    { timbre: BELL, frequency: E5, start: 0.99, duration: 1 },
    { timbre: BELL, frequency: E6, start: 1.18, duration: 0.6 },
    { timbre: BELL, frequency: G6, start: 1.29, duration: 0.6 },
    { timbre: BELL, frequency: C7, start: 1.4, duration: 0.6 },
  ],
};

function getSampleCount(duration) {
  return Math.round(duration * SAMPLE_RATE);
}

// The gain is 0 at both ends of a note, which prevents clicks.
function getFadeGain(time, duration) {
  const attackGain = time / ATTACK_DURATION;
  const releaseGain = (duration - time) / RELEASE_DURATION;
  return Math.min(1, attackGain, releaseGain);
}

function mixNote(samples, note) {
  const { timbre, frequency, endFrequency = frequency, start, duration } = note;
  const startIndex = getSampleCount(start);
  let phase = 0;

  for (let index = 0; index < getSampleCount(duration); index += 1) {
    const time = index / SAMPLE_RATE;
    const fadeGain = getFadeGain(time, duration);
    for (const { ratio, gain, damping } of timbre) {
      const decayGain = Math.exp((-DECAY_EXPONENT * damping * time) / duration);
      samples[startIndex + index] +=
        Math.sin(phase * ratio) * gain * decayGain * fadeGain;
    }

    const glideProgress = Math.min(1, time / GLIDE_DURATION);
    const currentFrequency =
      frequency * (endFrequency / frequency) ** glideProgress;
    phase += (2 * Math.PI * currentFrequency) / SAMPLE_RATE;
  }
}

function renderNotes(notes) {
  const endIndexes = notes.map(
    note => getSampleCount(note.start) + getSampleCount(note.duration),
  );
  const samples = new Float64Array(Math.max(...endIndexes));
  notes.forEach(note => mixNote(samples, note));
  return samples;
}

function normalizePeak(samples) {
  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0,
  );
  const gain = 10 ** (PEAK_DBFS / 20) / peak;
  return samples.map(sample => sample * gain);
}

function encodeWav(samples) {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(WAV_HEADER_SIZE + dataSize);

  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4); // RIFF chunk size
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // format chunk size
  buffer.writeUInt16LE(1, 20); // format: PCM
  buffer.writeUInt16LE(1, 22); // channel count
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28); // byte rate
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32); // block alignment
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // bits per sample
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataSize, 40);

  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return buffer;
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, notes] of Object.entries(NOTES_BY_SOUND)) {
  const wav = encodeWav(normalizePeak(renderNotes(notes)));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), wav);
}
