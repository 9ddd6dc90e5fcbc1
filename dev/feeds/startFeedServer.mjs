import { createFeedServer } from './createFeedServer.mjs';

const FEED_SERVER_PORT = 8790;

const { feedUrls, refusedUrl } = await createFeedServer({ port: FEED_SERVER_PORT });
console.log(['Sample feeds for "Add ICS URL":', ...feedUrls, refusedUrl].join('\n  '));
