import { fileURLToPath } from 'node:url';
import express from 'express';

const DEMO_DIRECTORY = fileURLToPath(new URL('../media', import.meta.url));
const MAX_FILE_BYTES = 50 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * MAX_FILE_BYTES;
const FILE_ROUTE = '/media/:uploaderId/:fileId';

/** Uploaded files by request path, oldest first. */
const files = new Map();

function evictOldestFiles() {
  let totalBytes = [...files.values()].reduce((sum, file) => sum + file.content.length, 0);
  for (const [path, file] of files) {
    if (totalBytes <= MAX_TOTAL_BYTES) {
      return;
    }
    files.delete(path);
    totalBytes -= file.content.length;
  }
}

function sendDemoFile(request, response, next) {
  const { fileName } = request.params;
  if (!/^[\w-]+\.(jpg|png|mp4)$/.test(fileName)) {
    return next();
  }
  response.sendFile(fileName, { root: DEMO_DIRECTORY });
}

function storeFile(request, response) {
  if (!Buffer.isBuffer(request.body)) {
    return response.status(415).json({ error: 'Content-Type must be image/jpeg or video/mp4' });
  }
  files.set(request.path, { content: request.body, contentType: request.get('Content-Type') });
  evictOldestFiles();
  response.sendStatus(201);
}

/** Video players request byte ranges. */
function sendUploadedFile(request, response) {
  if (!files.has(request.path)) {
    return response.sendStatus(404);
  }
  const { content, contentType } = files.get(request.path);
  response.type(contentType).set('Accept-Ranges', 'bytes');
  const ranges = request.range(content.length);
  if (ranges === undefined) {
    return response.send(content);
  }
  if (!Array.isArray(ranges)) {
    return response.status(416).set('Content-Range', `bytes */${content.length}`).end();
  }
  const [{ start, end }] = ranges;
  response
    .status(206)
    .set('Content-Range', `bytes ${start}-${end}/${content.length}`)
    .send(content.subarray(start, end + 1));
}

function deleteFile(request, response) {
  files.delete(request.path);
  response.sendStatus(204);
}

export const mediaRoutes = express
  .Router()
  .get('/media/:ownerId/demo-:fileName', sendDemoFile)
  .get(FILE_ROUTE, sendUploadedFile)
  .put(
    FILE_ROUTE,
    express.raw({ type: ['image/jpeg', 'video/mp4'], limit: MAX_FILE_BYTES }),
    storeFile,
  )
  .delete(FILE_ROUTE, deleteFile);
