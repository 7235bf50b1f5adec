"""Write assets/ring.wav: a rising four-note chime that decays to silence, so it loops cleanly."""

import math
import struct
import wave

SAMPLE_RATE = 11_025
DURATION_SECONDS = 1.6
NOTE_FREQUENCIES = (784, 988, 1175, 1568)
NOTE_INTERVAL_SECONDS = 0.15
ATTACK_SECONDS = 0.006
DECAY_RATE = 6
PEAK_AMPLITUDE = 30_000


def calculate_note_amplitude(frequency: int, seconds: float) -> float:
    if seconds < 0:
        return 0
    envelope = min(seconds / ATTACK_SECONDS, 1) * math.exp(-DECAY_RATE * seconds)
    phase = math.tau * frequency * seconds
    return envelope * (math.sin(phase) + 0.25 * math.sin(2 * phase))


samples = [
    sum(
        calculate_note_amplitude(frequency, frame / SAMPLE_RATE - index * NOTE_INTERVAL_SECONDS)
        for index, frequency in enumerate(NOTE_FREQUENCIES)
    )
    for frame in range(int(SAMPLE_RATE * DURATION_SECONDS))
]
gain = PEAK_AMPLITUDE / max(map(abs, samples))

with wave.open("assets/ring.wav", "wb") as output:
    output.setnchannels(1)
    output.setsampwidth(2)
    output.setframerate(SAMPLE_RATE)
    output.writeframes(b"".join(struct.pack("<h", round(sample * gain)) for sample in samples))
