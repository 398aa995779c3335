const WIDTH = 1600;
const HEIGHT = 1200;
const TRACK =
  'M420 250H1150C1420 250 1420 560 1150 560H900C740 560 740 740 900 740H1180C1380 740 1380 980 1180 980H450C200 980 220 700 420 660C620 620 560 500 400 470C240 440 260 250 420 250Z';

function fill(pen, color) {
  pen.fillStyle = color;
  pen.fillRect(0, 0, WIDTH, HEIGHT);
}

function board(pen, { ground, ink, highlight }, heading, rows) {
  fill(pen, ground);
  pen.font = '110px WorkSans_600SemiBold';
  [heading, ...rows].forEach((row, line) => {
    pen.fillStyle = line === 2 ? highlight : ink;
    pen.fillText(row, 330, 270 + line * 185);
  });
}

const PAINTERS = {
  lapTime(pen, variant) {
    const laps = [12.84, 11.97, 12.31, 12.18].map(
      (time, lap) => `Lap ${lap + 1}      ${(time + variant / 9).toFixed(3)}`,
    );
    board(pen, { ground: '#101B33', ink: '#DCE6F7', highlight: '#58E0A0' }, 'PRACTICE', laps);
  },
  raceResult(pen) {
    const places = [
      '1   Car 7     25 laps',
      '2   Car 3     25 laps',
      '3   Car 9     24 laps',
      '4   Car 1     23 laps',
    ];
    board(pen, { ground: '#F4EEDD', ink: '#2B2B2B', highlight: '#1B5BCC' }, 'A-MAIN', places);
  },
  circuit(pen, variant) {
    fill(pen, variant < 3 ? '#2F5FA8' : '#4E8A52');
    for (const [color, width, dashes] of [
      ['#FFFFFF', 150, []],
      ['#D6402F', 150, [40, 40]],
      ['#3A3D44', 116, []],
    ]) {
      Object.assign(pen, { strokeStyle: color, lineWidth: width });
      pen.setLineDash(dashes);
      pen.stroke(new Path2D(TRACK));
    }
  },
  part(pen, variant) {
    const [teeth, ground] = variant % 2 ? [64, '#1F6F78'] : [22, '#4A4063'];
    fill(pen, ground);
    const gear = new Path2D();
    const at = (turn, radius) => [
      WIDTH / 2 + radius * Math.cos(turn * 2 * Math.PI),
      HEIGHT / 2 + radius * Math.sin(turn * 2 * Math.PI),
    ];
    for (let corner = 0; corner < teeth * 4; corner += 1) {
      gear.lineTo(...at(corner / (teeth * 4), corner % 4 < 2 ? 470 : 470 - 1800 / teeth));
    }
    for (const [x, y] of [at(0, 0), ...[0, 1, 2, 3, 4, 5].map((hole) => at(hole / 6, 240))]) {
      gear.moveTo(x + 70, y);
      gear.arc(x, y, 70, 0, 2 * Math.PI);
    }
    pen.fillStyle = '#ECEAE4';
    pen.fill(gear, 'evenodd');
  },
};

/** A drawn stand-in for a photo with the given tag. */
export function drawPicture(tag, variant) {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  PAINTERS[tag](canvas.getContext('2d'), variant);
  return canvas.convertToBlob();
}
