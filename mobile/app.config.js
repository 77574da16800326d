const { z } = require('zod');

const backendUrlSchema = z.url({ protocol: /^https$/ });

/** Extends app.json with the backend's address. This project is only ever built for release. */
module.exports = ({ config }) => {
  const backendUrl = process.env.BACKEND_URL;
  if (!backendUrlSchema.safeParse(backendUrl).success) {
    const received = backendUrl === undefined ? 'it is not set' : `received "${backendUrl}"`;
    throw new Error(`BACKEND_URL must be the https:// address of the backend, but ${received}.`);
  }
  return { ...config, extra: { ...config.extra, backendUrl } };
};
