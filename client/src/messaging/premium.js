export const createPremium = (_life, _parts) => ({});
