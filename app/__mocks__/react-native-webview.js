import { Buffer } from 'node:buffer';
import { createElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Platform, View } from 'react-native';

// Plays the pdf.js page's side of the conversation; the browser tests run the real page.

const LONGEST_MESSAGE = 2_000_000;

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
  const parts = useRef([]);
  const answer = (message) => props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });

  function postMessage(text) {
    if (text.length > LONGEST_MESSAGE) throw new Error('The message is too long for a WebView');
    const { type, base64 } = JSON.parse(text);
    if (type === 'part') parts.current.push(Buffer.from(base64, 'base64'));
    if (type !== 'open') return;
    const bytes = Buffer.concat(parts.current.splice(0));
    openedPdfs.push(bytes);
    answer(
      bytes.includes('%PDF-')
        ? { type: 'page', page: 1, pages: 1 }
        : { type: 'failed', reason: 'unreadable' },
    );
  }

  useImperativeHandle(ref, () => ({ postMessage }));
  const announce = useEffectEvent(() => answer({ type: 'ready' }));
  useEffect(() => announce(), []);

  return createElement(View, { ...props, testID: 'web-view' });
}
