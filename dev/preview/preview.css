body {
  margin: 0;
}

.preview {
  --page: #dde5df;
  --surface: #ffffff;
  --surface-variant: #ebf0ec;
  --heading: #172b4d;
  --secondary-text: #56655d;
  --primary: #187a38;
  --phone-height: min(844px, 100dvh - 76px);

  display: flex;
  justify-content: center;
  align-items: center;
  gap: 28px;
  height: 100dvh;
  background: var(--page);
  color: var(--heading);
  font: 13px/1.4 Inter-Medium;
}

.preview[data-color-scheme='dark'] {
  --page: #2a342d;
  --surface: #161f19;
  --surface-variant: #26352b;
  --heading: #f1f6f2;
  --secondary-text: #9db0a3;
  --primary: #45d67b;
}

.phone h2 {
  margin: 0 0 12px;
  font: 14px/20px Inter-Bold;
  text-align: center;
}

.phone[data-selected='true'] h2 {
  color: var(--primary);
  text-decoration: underline 2px;
  text-underline-offset: 4px;
}

.phone iframe {
  display: block;
  width: 390px;
  height: var(--phone-height);
  border: 0;
  border-radius: 44px;
  box-shadow:
    0 0 0 6px #111813,
    0 18px 40px #0003;
}

.panel {
  box-sizing: border-box;
  width: 300px;
  height: calc(var(--phone-height) + 32px);
}

.preview .panel-toggle {
  display: none;
}

@media (max-width: 1179px) {
  .phone[data-selected='false'] {
    /* Not `display: none`: the other phone's camera still has to see this screen. */
    position: fixed;
    visibility: hidden;
  }
}

@media (max-width: 759px) {
  .phone h2,
  .panel[data-open='false'] {
    display: none;
  }

  .phone iframe {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }

  .panel {
    position: fixed;
    top: 48px;
    height: auto;
    max-height: calc(100dvh - 64px);
    box-shadow: 0 0 0 100vmax #0007;
  }

  .preview .panel-toggle {
    position: fixed;
    z-index: 1;
    top: 9px;
    display: block;
    padding: 0 20px;
    border-radius: 16px;
    background: #111813;
    color: #ffffff;
  }
}
