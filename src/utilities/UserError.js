/** A failure that the user can act on. `key` names its sentence in localization/. */
export class UserError extends Error {
  constructor(key, params = {}) {
    super(key);
    this.name = 'UserError';
    this.key = key;
    this.params = params;
  }
}
