import { Buffer } from 'node:buffer';
import { createElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Platform, View } from 'react-native';

// Plays the pdf.js page's side of the conversation; the browser tests run the real page.

const PART_BYTES = 2 ** 19;

/** The bytes of each PDF that a page was asked to open. */
export const openedPdfs = [];

function assertLoadable({ source: { uri }, originWhitelist = [], ...props }) {
  const mayRead = Platform.OS === 'android' ? props.allowFileAccess : props.allowingReadAccessToURL;
  const mayLoad = originWhitelist.includes('*') && props.onShouldStartLoadWithRequest({ url: uri });
  if (!uri.startsWith('file://') || !uri.endsWith('.html') || !mayRead || !mayLoad) {
    throw new Error(`A WebView would stay blank on ${uri}`);
  }
}

export function WebView({ ref, ...props }) {
  assertLoadable(props);
  const file = useRef(null);
  const answer = (message) => props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });

  function postMessage(text) {
    const { type, size, base64 } = JSON.parse(text);
    if (type === 'zoom') return;
    if (type === 'open') file.current = { size, bytes: Buffer.alloc(0) };
    else file.current.bytes = Buffer.concat([file.current.bytes, Buffer.from(base64, 'base64')]);

    const { bytes } = file.current;
    const end = Math.min(bytes.length + PART_BYTES, file.current.size);
    if (bytes.length < end) return answer({ type: 'read', id: end, begin: bytes.length, end });
    openedPdfs.push(bytes);
    answer(
      bytes.includes('%PDF-')
        ? { type: 'page', page: 1, pages: 1 }
        : { type: 'failed', reason: 'unreadable' },
    );
  }

  useImperativeHandle(ref, () => ({ postMessage }));
  const announce = useEffectEvent(() => answer({ type: 'ready' }));
  useEffect(() => {
    announce();
  }, []);

  return createElement(View, { ...props, testID: 'web-view' });
}
