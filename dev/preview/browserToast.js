const TOAST_DURATION_MS = 3500;

export const browserToast = {
  showToast(message) {
    const element = document.createElement('div');
    element.role = 'status';
    element.textContent = message;
    element.style.cssText = `position: fixed; inset: auto 32px 120px; padding: 12px 16px;
      border-radius: 16px; background: #000c; color: #fff; font: 14px system-ui;
      text-align: center; pointer-events: none; z-index: 10000`;
    document.body.append(element);
    setTimeout(() => element.remove(), TOAST_DURATION_MS);
  },
};
