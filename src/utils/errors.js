/** An error whose `code` picks the message that the user sees. */
export const codedError = (code, cause) => Object.assign(new Error(code, { cause }), { code });

/** For housekeeping that the user cannot act on and that is tried again later. */
export const logFailure = (what) => (error) => console.warn(`Could not ${what}:`, error);
