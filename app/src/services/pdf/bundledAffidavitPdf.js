import bold from '../../../generated/affidavit-bold.ttf';
import regular from '../../../generated/affidavit-regular.ttf';
import { readAsset } from '../device/readAsset';
import { buildAffidavitPdf } from './affidavitPdf.js';

/** The PDF with the app's own fonts. Load this module only when it is needed: it is large. */
export async function buildPdf({ facts, signaturePng }) {
  const fonts = await Promise.all([regular, bold].map(readAsset));
  return buildAffidavitPdf({ facts, signaturePng, fonts: { regular: fonts[0], bold: fonts[1] } });
}
