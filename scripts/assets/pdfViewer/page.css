:root {
  color-scheme: only light;
}

body {
  margin: 0;
  background: #dcdfe3;
  text-size-adjust: none;
  -webkit-text-size-adjust: none;
}

#pages {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: none;
  touch-action: pan-x pan-y;
}
