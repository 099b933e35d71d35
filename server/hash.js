import { hash } from 'node:crypto';

/** @param {string} text */
export const sha256 = (text) => hash('sha256', text, 'base64url');
