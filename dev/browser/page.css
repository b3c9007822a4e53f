:root {
  --system-font: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* SafeAreaProvider measures the padding of this hidden element, which is zero on a computer. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;

  @media (height < 700px) {
    padding: 20px 0 0 !important;
  }

  @media (orientation: landscape) {
    padding: 0 47px 21px !important;
  }
}

/* FlashList mounts every row while its screen has no layout. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden !important;
}

/* Focus scrolls the clipping containers of a sheet that is sliding in, which displaces it. */
[aria-modal='true'] div[style*='overflow: hidden'] {
  overflow: clip !important;
}

.notification-banner {
  position: fixed;
  inset: 50px 10px auto;
  z-index: 1;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 22px;
  background: #2b2e36;
  box-shadow: 0 8px 28px rgb(0 0 0 / 40%);
  color: #f2f3f5;
  font: 15px var(--system-font);
  text-align: left;
  cursor: pointer;
  animation: slide-in 250ms ease-out;
}

.notification-banner small {
  color: #a9b0bc;
}

.date-time-input {
  padding: 14px;
  border: 0;
  border-radius: 12px;
  background: #2b2e36;
  font: 22px var(--system-font);
  color-scheme: dark;
}

.skeleton {
  display: flex;
  flex-direction: column;
}

.video-player {
  position: absolute;
  width: 100%;
  height: 100%;
}

.skeleton-pulse {
  animation: pulse 800ms ease-in-out infinite alternate;
}

@keyframes slide-in {
  from {
    translate: 0 -140px;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
