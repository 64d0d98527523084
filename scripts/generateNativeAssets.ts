// Writes the launcher icons and launch screen assets from assets/logo.svg and the colour tokens.
import { writeAndroidAssets } from './native/writeAndroidAssets';
import { writeIosAssets } from './native/writeIosAssets';
import { runCommand } from './runCommand';

runCommand(async () => {
  await writeAndroidAssets();
  await writeIosAssets();
  return [];
});
