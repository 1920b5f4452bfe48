export const SEED = Number(process.env.PROPERTY_SEED ?? 20270108);
