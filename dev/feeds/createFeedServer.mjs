import { gzipSync } from 'node:zlib';
import memoize from 'lodash/memoize.js';
import { generateFeed } from './generateFeed.mjs';
import { listenOnLoopback } from './listenOnLoopback.mjs';
import {
  createChoirFeed,
  createDailyRuleFeed,
  createPartlyUnreadableFeed,
  createThreeEventFeed,
} from './sampleFeeds.mjs';

const CALENDAR_HEADERS = { 'Content-Type': 'text/calendar; charset=utf-8' };
const OVERSIZED_BYTE_COUNT = 6_000_000;
const DEFAULT_DELAY_MILLISECONDS = 20_000;
const MAX_GENERATED_COUNT = 50_000;

function sendCalendar(response, body, headers = {}) {
  const contentLength = Buffer.byteLength(body);
  response.writeHead(200, { ...CALENDAR_HEADERS, 'Content-Length': contentLength, ...headers });
  response.end(body);
}

function createOversizedFeed(today) {
  return createThreeEventFeed(today).padEnd(OVERSIZED_BYTE_COUNT, '\r\n');
}

function sendSlowCalendar(response, { today, delay = DEFAULT_DELAY_MILLISECONDS }) {
  response.writeHead(200, CALENDAR_HEADERS).flushHeaders();
  const timer = setTimeout(() => response.end(createThreeEventFeed(today)), Number(delay));
  response.on('close', () => clearTimeout(timer));
}

// Generating takes longer than parsing, and would dominate the import benchmark.
const generateFeedOnce = memoize(generateFeed, JSON.stringify);

function parseCount(text) {
  const count = Number(text);
  if (!Number.isInteger(count) || count < 0 || count > MAX_GENERATED_COUNT) {
    throw new RangeError(`count must be an integer from 0 to ${MAX_GENERATED_COUNT}; got ${text}`);
  }
  return count;
}

const HANDLERS_BY_PATH = {
  '/three-events.ics': (response, { today }) => sendCalendar(response, createThreeEventFeed(today)),
  '/choir.ics': (response, { today }) => sendCalendar(response, createChoirFeed(today)),
  '/unreadable.ics': (response, { today }) =>
    sendCalendar(response, createPartlyUnreadableFeed(today)),
  '/generated.ics': (response, { today, kind = 'timed', count = 500 }) =>
    sendCalendar(response, generateFeedOnce({ kind, eventCount: parseCount(count), today })),
  '/daily-rules.ics': (response, { today, count = 10 }) =>
    sendCalendar(response, createDailyRuleFeed(today, parseCount(count))),
  '/slow.ics': sendSlowCalendar,
  '/dropped.ics': (response) => response.destroy(),
  '/server-error.ics': (response) => response.writeHead(500).end('Internal Server Error'),
  '/oversized.ics': (response, { today }) => sendCalendar(response, createOversizedFeed(today)),
  '/oversized-chunked.ics': (response, { today }) =>
    response.writeHead(200, CALENDAR_HEADERS).end(createOversizedFeed(today)),
  '/oversized-gzip.ics': (response, { today }) =>
    sendCalendar(response, gzipSync(createOversizedFeed(today)), { 'Content-Encoding': 'gzip' }),
  '/truncated.ics': (response, { today }) =>
    sendCalendar(response, createThreeEventFeed(today).split('END:VCALENDAR')[0]),
  '/page.html': (response) =>
    response
      .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' })
      .end('<!doctype html><title>Sign in</title><h1>Sign in to see this calendar</h1>'),
};

function getLocalDate() {
  const now = new Date();
  const midnight = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
  return new Date(midnight).toISOString().slice(0, 10);
}

function handleRequest(request, response) {
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Cache-Control', 'no-store');
  try {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const sendResponse = HANDLERS_BY_PATH[pathname];
    if (!sendResponse) return response.writeHead(404).end('Not Found');
    const today = new Date(searchParams.get('today') ?? getLocalDate()).toISOString().slice(0, 10);
    return sendResponse(response, { ...Object.fromEntries(searchParams), today });
  } catch (error) {
    return response.writeHead(400, { 'Content-Type': 'text/plain' }).end(error.message);
  }
}

/**
 * Listens on loopback `port`, or on a free port if 0. Resolves to
 * `{origin, feedUrls, refusedUrl, close}`; `refusedUrl` is on a port that was just closed.
 */
export async function createFeedServer({ port = 0 } = {}) {
  const server = await listenOnLoopback(handleRequest, port);
  const closedServer = await listenOnLoopback(handleRequest);
  await closedServer.close();
  return {
    ...server,
    feedUrls: Object.keys(HANDLERS_BY_PATH).map((path) => server.origin + path),
    refusedUrl: `${closedServer.origin}/refused.ics`,
  };
}
