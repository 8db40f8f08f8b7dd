/** Far from the test servers' dates, which exposes any use of the device's date. */
const DEVICE_START_TIME = Date.parse('2030-06-15T12:00:00Z');

const getRealTime = Date.now;
const offsetMs = DEVICE_START_TIME - getRealTime();

export function resetDeviceClock() {
  Date.now = () => getRealTime() + offsetMs;
}

/** Stops the device's clock until the test ends, so a countdown ignores the machine's speed. */
export function freezeDeviceClock(time = Date.now()) {
  Date.now = () => time;
}
