import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { LOOPBACK, serve } from '../setup/ports.js';

// All that the app itself calls. The emulators' other paths list, change or erase anyone's data, and
// the simulator's give out sign-in codes.
const appPaths = (projectId) => ({
  functions: new RegExp(`^/${projectId}/us-central1/api/`),
  auth: /^\/(identitytoolkit|securetoken)\.googleapis\.com\/v1\/(accounts:(signUp|signInWithCustomToken|lookup)|token)$/,
  firestore: new RegExp(
    `^/v1/projects/${projectId}/databases/\\(default\\)/documents:(commit|batchGet)$`,
  ),
  simulator: /^\/(fake-store\/|fake-push\/collect$|stories\/)/,
});

/** Whether a header holds a user's ID token. The emulators take other tokens as an admin's. */
function isUsers(authorization, projectId) {
  try {
    const [, claims] = authorization.match(/^Bearer eyJ[\w-]*\.([\w-]+)\.[\w-]*$/);
    const { iss } = JSON.parse(Buffer.from(claims, 'base64url'));
    return iss === `https://securetoken.google.com/${projectId}`;
  } catch {
    return false;
  }
}

/** A handler that passes the app's own calls on to one part of a local backend, and refuses the rest. */
export function gatewayTo(name, { projectId, ports }) {
  const paths = appPaths(projectId)[name];

  function admit(req, res, next) {
    const { pathname, search, searchParams } = new URL(req.url, 'http://gateway');
    const { authorization } = req.headers;
    // Google's APIs also take a token in the query.
    const isPlain = name === 'functions' || [...searchParams.keys()].every((key) => key === 'key');
    if (
      !paths.test(pathname) ||
      !isPlain ||
      (authorization && !isUsers(authorization, projectId))
    ) {
      return res.sendStatus(403);
    }
    req.url = pathname + search;
    next();
  }
  const target = `http://${LOOPBACK}:${ports[name]}`;
  return express().use(admit, createProxyMiddleware({ target }));
}

/** Lets a phone reach a backend that listens on loopback, through the same ports on `host`. */
export const openToPhones = (host, location) =>
  Promise.all(
    Object.entries(location.ports).map(([name, port]) =>
      serve(gatewayTo(name, location), { host, port }),
    ),
  );
