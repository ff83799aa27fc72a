import { buildWithBundledFonts } from './bundledAffidavitPdf.js';

// Metro runs a module at its first use, so pdf-lib starts only when this is called.
export const buildPdf = (content) => buildWithBundledFonts(content);
