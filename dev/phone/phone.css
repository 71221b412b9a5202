:root {
  --inset-top: 50px;
  --inset-bottom: 24px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  text-size-adjust: 100%;
}

* {
  /* Leaves horizontal swipes to the app, which the browser would otherwise cancel. */
  touch-action: pan-y;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A desktop browser has no insets. react-native-safe-area-context measures them on this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 10000;
  mix-blend-mode: difference;
  pointer-events: none;
  text-size-adjust: 100%;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px 0 36px;
  color: white;
  font: 15px Inter-SemiBold;
}

.status-bar-icons {
  font: 16px MaterialDesignIcons;
  letter-spacing: 4px;
}

.home-bar {
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.camera-picture {
  flex: 1;
  background: radial-gradient(circle at 50% 45%, #46544b, #0c120e 80%);
}

.camera-picture[data-torch='true'] {
  filter: brightness(1.8);
}

/* As generated content, the time cannot match a test's query for the app's text. */
.status-bar time::before {
  content: attr(data-time);
}
