import express from 'express';

const MAX_MESSAGES_PER_TOKEN = 200;

/** Arrays of `{ message, isDelivered }` by device token, oldest first. */
const queues = new Map();

const getQueue = (token) => queues.get(token) ?? [];

function enqueueMessage(request, response) {
  const { tokens, message } = request.body ?? {};
  if (!Array.isArray(tokens) || typeof message?.id !== 'string') {
    return response
      .status(400)
      .json({ error: 'Body must be { tokens: string[], message: { id } }' });
  }
  for (const token of tokens) {
    queues.set(
      token,
      [...getQueue(token), { message, isDelivered: false }].slice(-MAX_MESSAGES_PER_TOKEN),
    );
  }
  response.json({ tokenCount: tokens.length });
}

function listMessages(request, response) {
  response.json(getQueue(request.params.token).map((entry) => entry.message));
}

function deliverMessages(request, response) {
  const pendingEntries = getQueue(request.params.token).filter((entry) => !entry.isDelivered);
  for (const entry of pendingEntries) {
    entry.isDelivered = true;
  }
  response.json(pendingEntries.map((entry) => entry.message));
}

export const pushRoutes = express
  .Router()
  .post('/push', express.json(), enqueueMessage)
  .get('/push/:token', listMessages)
  .post('/push/:token/deliveries', deliverMessages);
