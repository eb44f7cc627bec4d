export const createSupport = (_life, _parts) => ({});
