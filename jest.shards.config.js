// Runs the same tests as jest.config.js, with most component tests grouped into shards.
import config from './jest.config.js';
import { listShardedFiles } from './test/shards/listShardedFiles.js';

const [iosProject, androidProject] = config.projects;

export default {
  ...config,
  projects: [
    {
      ...iosProject,
      testMatch: [...iosProject.testMatch, '<rootDir>/test/shards/shard*.js'],
      testPathIgnorePatterns: listShardedFiles(),
    },
    androidProject,
  ],
};
