export function createFakeClock(initialTime = '2027-01-08T09:00:00') {
  let currentTime = new Date(initialTime);

  return {
    getCurrentTime: () => currentTime,
    /** A time without an offset is local. */
    setTime(time) {
      currentTime = new Date(time);
    },
    advanceMinutes(minutes) {
      currentTime = new Date(currentTime.getTime() + minutes * 60_000);
    },
  };
}
