// Synthesizes the WAV files of src/assets/sounds. Run with node.
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/sounds');
const SAMPLE_RATE_HZ = 16000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.9 * 32767;
const ATTACK_S = 0.004;
const BEAT_INTERVAL_S = 60 / 110;

const SOUNDS = {
  // Two rising triads, unlike the single-pitch bursts of a bedside monitor.
  alert: {
    durationS: 1.5,
    tones: [0, 0.75].flatMap(offsetS =>
      [1047, 1319, 1568].map((frequencyHz, index) => ({
        startS: offsetS + index * 0.18,
        lengthS: 0.17,
        frequencyHz,
      })),
    ),
  },
  cue: {
    durationS: 0.4,
    tones: [0, 0.18].map(startS => ({startS, lengthS: 0.14, frequencyHz: 880})),
  },
  // 11 beats last exactly 6 s, so the loop does not drift. The initial delay
  // puts the loop boundary in silence.
  metronome: {
    durationS: 6,
    tones: Array.from({length: 11}, (_, index) => ({
      startS: 0.05 + index * BEAT_INTERVAL_S,
      lengthS: 0.04,
      frequencyHz: 1800,
    })),
  },
};

function synthesizeSamples({durationS, tones}) {
  const samples = Buffer.alloc(
    Math.round(durationS * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE,
  );
  for (const {startS, lengthS, frequencyHz} of tones) {
    const startIndex = Math.round(startS * SAMPLE_RATE_HZ);
    for (let index = 0; index < lengthS * SAMPLE_RATE_HZ; index++) {
      const timeS = index / SAMPLE_RATE_HZ;
      const envelope =
        Math.min(1, timeS / ATTACK_S) * (1 - (timeS / lengthS) ** 3);
      const phase = 2 * Math.PI * frequencyHz * timeS;
      const waveform = 0.85 * Math.sin(phase) + 0.25 * Math.sin(2 * phase);
      samples.writeInt16LE(
        Math.round(PEAK_AMPLITUDE * envelope * waveform),
        (startIndex + index) * BYTES_PER_SAMPLE,
      );
    }
  }
  return samples;
}

/** Prepends the header of a mono, 16-bit PCM WAV file. */
function encodeWav(samples) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.wav`),
    encodeWav(synthesizeSamples(sound)),
  );
}
