import type { Dependencies, Server } from '../dependencies';

export function registerTeamRoutes(_server: Server, _dependencies: Dependencies): void {}
