const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Adds the monochrome status-bar icon that src/device/badge.js names. Notifee has no plugin to do it. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const { projectRoot, platformProjectRoot } = android.modRequest;
      await fs.cp(
        path.join(projectRoot, 'assets/notification.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/ic_stat_flag.png'),
      );
      return android;
    },
  ]);
