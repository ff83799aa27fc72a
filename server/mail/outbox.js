export const startOutbox = (_context) => ({ async stop() {} });
