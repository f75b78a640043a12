// knip loads app.config.ts to find its plugins, and that file requires this variable.
process.env.EXPO_PUBLIC_VIDEO_BASE_URL ??= 'https://videos.example'

export default {
  ignoreBinaries: ['swift'],
  // It is installed by `expo`, which must decide its version.
  ignoreDependencies: ['expo-modules-core'],
  workspaces: {
    '.': {
      entry: [
        'media/animations/**/*.ts',
        'media/renderer/output/{worker-entry.js,render-worker.ts}',
        'plugins/*.cjs',
        'test/{e2e,states}/*.spec.ts',
        'test/bench/*.bench.ts',
      ],
      // The config is not analyzed, because the jest-expo presets name packages that this project does not use.
      jest: { config: [], entry: ['jest.config.js', 'test/screens/*.test.tsx', 'test/support/jest-setup.ts'] },
    },
  },
}
