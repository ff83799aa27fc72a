export const loadInk = () => import('./skiaInk');
