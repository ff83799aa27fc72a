// Redraws the app's icon, splash mark and logo from mark.svg.
import sharp from 'sharp';
import { fromRoot } from './lib/paths.js';

const brand = (name) => fromRoot('app/assets/brand', name);
const mark = () => sharp(brand('mark.svg'));
const tile = (size) =>
  mark()
    .extract({ left: 162, top: 162, width: 720, height: 720 })
    .resize(size)
    .flatten({ background: '#003F75' });

await mark().toFile(brand('mark.png'));
await tile(1024).toFile(brand('icon.png'));
await tile(288).toFile(brand('logo.png'));
