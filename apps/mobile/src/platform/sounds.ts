import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { once } from 'remeda';
import market from '../../assets/sounds/market.wav';
import matched from '../../assets/sounds/matched.wav';
import warning from '../../assets/sounds/warning.wav';

const FILES = { matched, market, warning };

export type Sound = keyof typeof FILES;

const players: Partial<Record<Sound, AudioPlayer>> = {};

// The trader may be listening to the commentary, and the phone's silent switch still means silence.
const prepare = once(() => setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }));

async function play(sound: Sound): Promise<void> {
  await prepare();
  const player = (players[sound] ??= createAudioPlayer(FILES[sound]));
  await player.seekTo(0);
  player.play();
}

/** A device that cannot play it still shows the alert. */
export function playSound(sound: Sound): void {
  play(sound).catch(() => undefined);
}
