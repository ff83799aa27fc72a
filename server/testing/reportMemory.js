// Loaded into a backend's process, so that its parent can ask for the peak of its memory.
process.on('message', () => process.send(process.resourceUsage().maxRSS / 1024));
process.channel.unref();
