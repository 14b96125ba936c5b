/**
 * A failure that a screen can explain: `textKey` is the catalogue key of the message for the user,
 * and `textValues` fills its placeholders.
 */
export class AppError extends Error {
  constructor(message, textKey, textValues = {}) {
    super(message);
    this.name = 'AppError';
    this.textKey = textKey;
    this.textValues = textValues;
  }
}
