export const speaker = {
  /** Those that still hold a native player. Only `release` frees one: `remove` merely unlists it. */
  players: new Set<{ playing: boolean }>(),
  /** During a call iOS refuses the audio session, and `play` throws. */
  inCall: false,

  isRinging: () => [...speaker.players].some(({ playing }) => playing),

  reset() {
    speaker.players.clear();
    speaker.inCall = false;
  },
};

export async function setAudioModeAsync() {}

export function createAudioPlayer() {
  const player = {
    playing: false,
    loop: false,
    play() {
      if (speaker.inCall) throw new Error('Session activation failed');
      player.playing = true;
    },
    pause() {
      player.playing = false;
    },
    remove() {},
    release: () => speaker.players.delete(player),
  };
  speaker.players.add(player);
  return player;
}
