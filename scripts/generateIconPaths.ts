/**
 * Adds the Material Design Icons named on the command line to the app's icon set. Metro cannot
 * tree-shake @mdi/js, so importing it directly would ship all of its 7,000 icons.
 */
import { writeFileSync } from 'node:fs';
import * as materialIcons from '@mdi/js';
import currentIconPaths from '../assets/iconPaths.json';

function findIconPath(name: string): string {
  const exportName = `mdi-${name}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const path = (materialIcons as Record<string, unknown>)[exportName];
  if (typeof path !== 'string') throw new Error(`@mdi/js has no icon named "${name}"`);
  return path;
}

const names = [...Object.keys(currentIconPaths), ...process.argv.slice(2)].sort();
const iconPaths = Object.fromEntries(names.map((name) => [name, findIconPath(name)]));
writeFileSync('assets/iconPaths.json', `${JSON.stringify(iconPaths, null, 2)}\n`);
