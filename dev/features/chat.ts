import type { DevFeature } from './dev-feature';

export const chatDev: DevFeature = {
  // The seed runs the app's chat engine, which worlds with no sample data need not load.
  seed: async (world, logins) => (await import('../chat/seed-chats')).seedChats(world, logins),
};
