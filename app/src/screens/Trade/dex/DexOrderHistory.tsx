export const DexOrderHistory = () => null;
