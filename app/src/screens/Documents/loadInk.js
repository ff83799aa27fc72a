import { InkCanvas, strokesToPng } from './skiaInk';

// Metro runs a module at its first use, so Skia starts only when this is called.
export const loadInk = async () => ({ InkCanvas, strokesToPng });
