import type { Dependencies, Server } from '../dependencies';

export async function registerChatRoutes(_server: Server, _dependencies: Dependencies): Promise<void> {}
