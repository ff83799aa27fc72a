// The page runs in a WebView on phones, and in an iframe in the browser.

export function tellApp(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function listenToApp(handlers) {
  const receive = ({ data, source }) => {
    if (source && source !== window.parent) return;
    const message = JSON.parse(data);
    handlers[message.type](message);
  };
  // Android dispatches on the document and does not bubble; capturing hears it too.
  window.addEventListener('message', receive, { capture: true });
}
