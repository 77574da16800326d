// Preloaded into a spawned backend, so that it does not outlive a parent that was killed.
process.once('disconnect', () => process.exit());
// The listener above must not keep a backend alive that failed to start.
process.channel.unref();
