export const safetyKeys = { blocks: ['safety', 'blocks'] };
