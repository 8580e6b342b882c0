#device-panel {
  display: none;
}

#root * {
  scrollbar-width: none;
}

/* Text fields draw their own focus border, as on a phone. */
#root input,
#root textarea {
  outline: none;
}

@media (min-width: 760px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: #d9cec6;
  }

  /* The transform confines fixed-position overlays to the phone frame. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    overflow: visible;
    transform: translateX(-160px);
  }

  #root,
  [aria-modal][role='dialog']:not(#root *) {
    clip-path: inset(0 round 32px);
  }

  #device-panel {
    position: fixed;
    top: 0;
    left: calc(100% + 32px);
    display: grid;
    gap: 14px;
    box-sizing: border-box;
    width: 288px;
    max-height: 100%;
    padding: 20px;
    overflow: auto;
    border-radius: 22px;
    background: #fffdfb;
    color: #2e1618;
    font:
      14px/20px system-ui,
      sans-serif;
    accent-color: #7f1b21;
  }

  #device-panel h2 {
    margin: 0;
    font-size: 17px;
  }

  #device-panel label {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
  }

  #device-panel :is(select, button, input[type='text']) {
    box-sizing: border-box;
    width: 100%;
    padding: 8px 10px;
    border: 1px solid #9c827c;
    border-radius: 10px;
    background: none;
    color: inherit;
    font: inherit;
  }

  #device-panel input:invalid {
    outline: 2px solid #c62016;
  }

  #device-panel output {
    color: #735659;
    white-space: pre-wrap;
  }
}

/*
 * On the web, expo-router gives a covered screen `display: none`. Its rows then measure 0 high,
 * and FlashList mounts all of them. On a phone a covered screen keeps its layout, as it does here.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls hidden overflow to reveal a focused control, which would displace a sheet. A phone only clips it. */
#root [style*='overflow: hidden'] {
  overflow: clip !important;
}
