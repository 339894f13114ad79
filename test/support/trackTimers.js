/** Records the timers that code in `sandbox` starts. Returns a function that clears them all. */
export function trackTimers(sandbox) {
  const timers = [];
  for (const [name, startTimer] of Object.entries({ setTimeout, setInterval })) {
    sandbox[name] = (...args) => {
      const timer = startTimer(...args);
      timers.push(timer);
      return timer;
    };
  }
  return () => timers.splice(0).forEach(clearTimeout);
}
