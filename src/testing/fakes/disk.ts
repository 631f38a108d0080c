/** What AsyncStorage and the file system share: the space, and the moment at which the process dies. */
export const disk = {
  /** Nothing can be added, though things can be deleted. */
  full: false,
  dead: false,
  writes: 0,
  writesLeft: Infinity,

  /** Lets this many more writes or deletions through. */
  killAfter(writes: number) {
    disk.writesLeft = writes;
  },

  /** Counts a write, and tells whether the process lives to make it. */
  survivesWrite() {
    if (disk.writesLeft-- <= 0) disk.dead = true;
    if (!disk.dead) disk.writes++;
    return !disk.dead;
  },

  revive() {
    Object.assign(disk, { dead: false, writesLeft: Infinity });
  },

  reset() {
    disk.revive();
    Object.assign(disk, { full: false, writes: 0 });
  },
};
