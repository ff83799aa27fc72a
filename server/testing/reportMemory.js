// Loaded into a backend's process, so that its parent can ask for the peak of its memory. It is
// sampled, since the system's own peak starts from the size of the parent at the fork.
let peak = 0;
const sample = () => (peak = Math.max(peak, process.memoryUsage.rss()));

setInterval(sample, 10).unref();
process.on('message', () => process.send(sample() / 1e6));
process.channel.unref();
