import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/molecules/EmptyState';
import { t } from '../../core/i18n.js';
import { colors } from '../../core/theme.js';
import { useLoadedOnline } from '../../hooks/useLoadedOnline.js';
import { layout } from '../../styles/layout.js';
import { DocumentProblem } from './DocumentProblem';
import { PageBar } from './PageBar';
import { locatePage, PdfFrame, readBase64 } from './PdfFrame';

// A WebView runs each message as a script, so a large file goes in parts. A multiple of four.
const PART_LENGTH = 2 ** 20;

function PdfPages({ uri, pageUri, label, onShown, onRestart }) {
  const frame = useRef(null);
  const [position, setPosition] = useState(null);
  const [problem, setProblem] = useState(null);
  const post = (message) => frame.current?.post(JSON.stringify(message));

  async function sendDocument() {
    const base64 = await readBase64(uri);
    for (let start = 0; start < base64.length; start += PART_LENGTH) {
      post({ type: 'part', base64: base64.slice(start, start + PART_LENGTH) });
    }
    post({ type: 'open' });
  }

  function receive(text) {
    const message = JSON.parse(text);
    if (message.type === 'ready') sendDocument().catch(() => setProblem('failed'));
    if (message.type === 'failed') setProblem(message.reason);
    if (message.type === 'page') {
      setPosition(message);
      onShown?.();
    }
  }

  if (problem) return <DocumentProblem name={problem} onRetry={onRestart} />;
  return (
    <View style={layout.fill}>
      <PdfFrame
        ref={frame}
        pageUri={pageUri}
        label={label}
        onMessage={receive}
        // Phones end a WebView's process at will, but a file that ends it on opening would loop.
        onCrash={() => (position ? onRestart() : setProblem('failed'))}
      />
      <PageBar position={position} onZoom={(factor) => post({ type: 'zoom', factor })} />
      {!position && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <EmptyState busy title={t('documents.opening')} />
        </View>
      )}
    </View>
  );
}

/** Shows the PDF at `uri`, and calls `onShown` once a page is drawn. */
export function PdfView(props) {
  const { value: pageUri, error, retry } = useLoadedOnline(locatePage);
  if (error) return <DocumentProblem name="failed" onRetry={retry} />;
  if (!pageUri) return <EmptyState busy title={t('documents.opening')} />;
  return <PdfPages key={props.uri} pageUri={pageUri} onRestart={retry} {...props} />;
}

const styles = StyleSheet.create({ cover: { backgroundColor: colors.page } });
