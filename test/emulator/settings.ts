import config from './firebase.json';

/** On ports of its own, so that tests run while `npm run dev` does. */
export const testStack = {
  projectId: 'demo-caserito-test',
  config,
  previewPort: Number(process.env.TEST_PREVIEW_PORT ?? 5183),
  folder: 'tmp/test',
};
