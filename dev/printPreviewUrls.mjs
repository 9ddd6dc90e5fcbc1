const PREVIEW_ORIGIN = 'http://localhost:8081';

console.log(`Browser preview, once Metro has started:
  ${PREVIEW_ORIGIN}/ (keeps what you enter)
  ${PREVIEW_ORIGIN}/?seed=sample (a sample family, kept in memory)`);
