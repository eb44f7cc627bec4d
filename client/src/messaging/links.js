export const createLinks = (_life, _parts) => ({});
