const piexif = require('piexifjs');

/** A file for the chooser: red on the left half, blue on the right, with the given EXIF. */
async function anImage(
  page,
  { width = 400, height = 300, type = 'jpeg', taken, modified, orientation, hasLocation } = {},
) {
  let dataUrl = await page.evaluate(
    (image) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      const pen = canvas.getContext('2d');
      ['red', 'blue'].forEach((color, half) => {
        pen.fillStyle = color;
        pen.fillRect((half * image.width) / 2, 0, image.width / 2, image.height);
      });
      return canvas.toDataURL(`image/${image.type}`);
    },
    { width, height, type },
  );
  if (taken || modified || orientation || hasLocation) {
    const exif = {
      '0th': {
        ...(modified && { [piexif.ImageIFD.DateTime]: modified }),
        ...(orientation && { [piexif.ImageIFD.Orientation]: orientation }),
      },
      Exif: { ...(taken && { [piexif.ExifIFD.DateTimeOriginal]: taken }) },
      GPS: { ...(hasLocation && { [piexif.GPSIFD.GPSLatitude]: piexif.GPSHelper.degToDmsRational(35.5) }) },
    };
    dataUrl = piexif.insert(piexif.dump(exif), dataUrl);
  }
  return {
    name: `image.${type}`,
    mimeType: `image/${type}`,
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

const notAnImage = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('lap times') };

const locationIn = (buffer) => piexif.load(buffer.toString('binary')).GPS;

module.exports = { anImage, notAnImage, locationIn };
