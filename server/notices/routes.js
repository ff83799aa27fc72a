export function apiRoutes(_api, _context) {}
