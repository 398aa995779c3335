const { randomUUID } = require('node:crypto');

let made = 0;

/** Each is older than the last, so a list made in order shows in order within a state. */
function aMemo(fields = {}) {
  made += 1;
  const when = new Date(Date.UTC(2025, 5, 15, 12) - made * 1000).toISOString();
  return {
    id: randomUUID(),
    category: 'purchase',
    title: `Memo ${made}`,
    body: '',
    partNumber: null,
    state: 'undecided',
    charLimit: null,
    createdAt: when,
    updatedAt: when,
    stateChangedAt: when,
    ...fields,
  };
}

const memosTitled = (...titles) => titles.map((title) => aMemo({ title }));

module.exports = { aMemo, memosTitled };
