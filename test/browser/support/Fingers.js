const FRAME_SECONDS = 1 / 60;

/** Real touch input, through Chromium's own input pipeline. Points are { x, y }. */
class Fingers {
  constructor(page, session) {
    this.page = page;
    this.session = session;
    this.points = [];
  }

  /** Moves carry their own clock, so that a gesture's speed does not depend on the machine's. */
  send(type, points) {
    this.points = points;
    this.clock = type === 'touchStart' ? Date.now() / 1000 : this.clock + FRAME_SECONDS;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: this.clock });
  }

  down(...points) {
    return this.send('touchStart', points);
  }

  up() {
    return this.send('touchEnd', []);
  }

  /** Moves each finger by its own { dx, dy } over so many frames. */
  async move(moves, frames = 8) {
    const starts = this.points;
    for (let frame = 1; frame <= frames; frame += 1) {
      const part = frame / frames;
      const points = moves.map(({ dx = 0, dy = 0 }, id) => ({
        x: starts[id].x + dx * part,
        y: starts[id].y + dy * part,
      }));
      await this.send('touchMove', points);
    }
  }

  async drag(from, by, frames) {
    await this.down(from);
    await this.move([by], frames);
    await this.up();
  }

  async doubleTap(point) {
    await Promise.all([this.down(point), this.up(), this.down(point), this.up()]);
  }

  async longPress(point) {
    await this.down(point);
    await this.page.waitForTimeout(800);
    await this.up();
  }

  async pinch({ x, y }, fromGap, toGap) {
    await this.down({ x: x - fromGap / 2, y }, { x: x + fromGap / 2, y });
    await this.move([{ dx: (fromGap - toGap) / 2 }, { dx: (toGap - fromGap) / 2 }], 40);
    await this.up();
  }
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

module.exports = { Fingers, centreOf };
