.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: safe center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  overflow: auto;
  background: #101216;
  color: #f2f3f5;
  font: 14px var(--system-font);
}

.phone {
  position: relative;
  align-self: flex-start;
  transform-origin: top;
  padding: 10px;
  border-radius: 58px;
  background: #33363d;
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 48px;
  background: #000;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  top: 20px;
  width: 112px;
  height: 30px;
  background: #16171a;
}

.phone::after {
  bottom: 18px;
  width: 134px;
  height: 5px;
  background: #8a8d93;
}

.preview aside {
  width: 580px;
  max-height: min(864px, 100vh - 32px);
  overflow-y: auto;
  scrollbar-width: thin;
  color-scheme: dark;
}

.preview h1 {
  margin: 0;
  font-size: 22px;
}

.preview p {
  margin: 4px 0 16px;
  color: #a9b0bc;
}

.event-log h2 {
  margin: 4px 0;
  font-size: 15px;
}

.event-log summary {
  padding: 4px 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: pointer;
}

.event-log pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
