const { expect, test: base } = require('@playwright/test');
const { Fingers, centreOf } = require('./Fingers');
const { Preview } = require('./Preview');

/** Every test that uses `app` also fails on a console error or a request beyond the preview's origin. */
const test = base.extend({
  async app({ page, context, baseURL }, provide) {
    const errors = [];
    const foreignRequests = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') foreignRequests.push(request.url());
    });

    const app = new Preview(page, new Fingers(page, await context.newCDPSession(page)));
    await provide(Object.assign(app, { takeErrors: () => errors.splice(0) }));

    expect(errors, 'console errors').toEqual([]);
    expect(foreignRequests, 'requests to other origins').toEqual([]);
  },
});

module.exports = { test, expect, centreOf };
