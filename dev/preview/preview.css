/* FlashList mounts every row once its screen has no size, so an inactive screen keeps its own. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#root * {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e4e2e3;
  color: #1a1a1a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.preview-page iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #1a1a1a;
  border-radius: 52px;
}

.preview-page aside {
  width: 300px;
  max-height: min(844px, 100vh - 40px);
  overflow-y: auto;
}

.preview-page label {
  display: flex;
  justify-content: space-between;
  margin-bottom: 8px;
}

.preview-page li {
  margin-bottom: 8px;
}
