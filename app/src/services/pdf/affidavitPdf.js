import fontkit from '@pdf-lib/fontkit';
import { PDFDocument } from 'pdf-lib';
import { t } from '../../core/i18n.js';
import { attemptEntries, attemptHeading, executedOn, footer, say } from './affidavitWording.js';
import { createSheet, LINE_HEIGHT, TEXT_WIDTH } from './sheet.js';
import { createTypeface } from './typeface.js';

const GAP = 9;
const INDENT = 24;
const VALUE_X = 128;
const MIDDLE = TEXT_WIDTH / 2;
const SIGNATURE = { x: MIDDLE + 12, height: 54 };
const CLOSING_HEIGHT = 4 * LINE_HEIGHT + 4 * GAP + SIGNATURE.height;
const EMPTY_LINE = { text: ' ' };

function writeCaption(sheet, facts, title) {
  const left = { width: MIDDLE - 12 };
  const right = { x: MIDDLE + 12 };
  const boxed = (...columns) => sheet.row(columns, { dividerX: MIDDLE });

  if (facts.court) {
    sheet.row([{ text: facts.court.toUpperCase(), face: 'bold', size: 13, centered: true }]);
  } else {
    writeEntry(sheet, [t('affidavit.fact.court'), null], { x: 72, valueX: 108, width: 288 });
  }
  sheet.skip(LINE_HEIGHT);
  sheet.rule();
  boxed(EMPTY_LINE);
  boxed(
    { text: facts.caseTitle, ...left },
    { text: say('caseNumber'), ...right },
    { text: facts.caseNumber, x: right.x + 50 },
  );
  boxed(EMPTY_LINE);
  boxed({ text: title.toUpperCase(), face: 'bold', ...right });
  boxed({ text: say('statute'), size: 11, ...right });
  boxed(EMPTY_LINE);
  sheet.rule();
  sheet.skip(2 * GAP);
}

function writeEntry(sheet, [label, text], { x = INDENT, valueX = VALUE_X, width } = {}) {
  sheet.row([
    { text: `${label}:`, x },
    { text, x: valueX, width },
  ]);
}

function writeStatement(sheet, facts) {
  const numbered = (number, text) => {
    sheet.skip(GAP);
    sheet.keepTogether(3 * LINE_HEIGHT);
    sheet.row([{ text: `${number}.` }, { text, x: INDENT }]);
  };

  sheet.row([{ text: say('opening', { name: facts.signerName }) }]);
  numbered(1, say('standing'));
  numbered(2, say('subject'));
  sheet.skip(GAP / 2);
  writeEntry(sheet, [t('affidavit.fact.recipientName'), facts.recipientName]);
  writeEntry(sheet, [t('affidavit.fact.papers'), facts.papers]);
  numbered(3, say(`result.${facts.kind}`, { count: facts.attempts.length }));

  facts.attempts.forEach((attempt, index) => {
    const entries = attemptEntries(attempt);
    // The last attempt moves with the closing, so that the signature is not alone on its page.
    const closing = index === facts.attempts.length - 1 ? CLOSING_HEIGHT : 0;
    sheet.skip(GAP);
    sheet.keepTogether((entries.length + 2) * LINE_HEIGHT + closing);
    sheet.row([{ text: attemptHeading(attempt, index), x: INDENT, face: 'bold' }]);
    for (const entry of entries) writeEntry(sheet, entry);
  });
}

function writeClosing(sheet, facts, signature) {
  sheet.keepTogether(CLOSING_HEIGHT);
  sheet.skip(2 * GAP);
  sheet.row([{ text: say('declaration') }]);
  sheet.skip(GAP);
  sheet.row([{ text: executedOn(facts.day) }]);
  sheet.signatureLine(signature, SIGNATURE);
  sheet.skip(GAP / 3);
  sheet.row([{ text: facts.signerName, x: SIGNATURE.x }]);
  sheet.row([{ text: facts.companyName, x: SIGNATURE.x }]);
}

/** Resolves to the PDF's `bytes`, and the `unprintable` characters that it shows as boxes. */
export async function buildAffidavitPdf({ facts, signaturePng, fonts }) {
  const title = say(`title.${facts.kind}`);
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(title);
  pdf.setAuthor(facts.signerName);
  pdf.setCreator(t('appName'));

  const unprintable = new Set();
  const embed = async (bytes) => createTypeface(await pdf.embedFont(bytes), unprintable);
  const faces = { regular: await embed(fonts.regular), bold: await embed(fonts.bold) };
  const sheet = createSheet(pdf, faces);

  writeCaption(sheet, facts, title);
  writeStatement(sheet, facts);
  writeClosing(sheet, facts, await pdf.embedPng(signaturePng));
  sheet.footers((page, pages) => footer(facts, { title, page, pages }));

  return { bytes: await pdf.save(), unprintable: [...unprintable] };
}
