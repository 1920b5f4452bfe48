import fs from 'node:fs';
import path from 'node:path';

const resolvePath = relativePath => path.join(__dirname, '../..', relativePath);

export const hasFile = relativePath => fs.existsSync(resolvePath(relativePath));

export const readBytes = relativePath =>
  fs.readFileSync(resolvePath(relativePath));

export const readText = relativePath => readBytes(relativePath).toString();

export const listFiles = (directory, extension) =>
  fs
    .readdirSync(resolvePath(directory))
    .filter(name => name.endsWith(extension));

/** Returns the first capture group of every match of `pattern`. */
export const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
